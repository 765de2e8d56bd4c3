import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from '../components/layout/TabBar';
import ChargingScreen from '../screens/Charging/ChargingScreen';
import DashboardScreen from '../screens/Dashboard/DashboardScreen';
import MapScreen from '../screens/Map/MapScreen';
import MoreScreen from '../screens/More/MoreScreen';
import HomeScreen from '../screens/Trips/HomeScreen';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export default function MainTabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Trips" component={HomeScreen} options={{ icon: 'road-variant' }} />
      <Tab.Screen name="Charging" component={ChargingScreen} options={{ icon: 'lightning-bolt' }} />
      <Tab.Screen name="Dashboard" component={DashboardScreen} options={{ icon: 'chart-line' }} />
      <Tab.Screen name="Map" component={MapScreen} options={{ icon: 'map-outline' }} />
      <Tab.Screen name="More" component={MoreScreen} options={{ icon: 'dots-horizontal' }} />
    </Tab.Navigator>
  );
}
