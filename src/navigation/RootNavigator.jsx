import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import MainTabs from './MainTabs';
import { accountRoutes } from './routes/accountRoutes';
import { chargingRoutes } from './routes/chargingRoutes';
import { dashboardRoutes } from './routes/dashboardRoutes';
import { exportRoutes } from './routes/exportRoutes';
import { importRoutes } from './routes/importRoutes';
import { logbookRoutes } from './routes/logbookRoutes';
import { mapRoutes } from './routes/mapRoutes';

const Stack = createNativeStackNavigator();

const ROUTES = {
  ...logbookRoutes,
  ...chargingRoutes,
  ...dashboardRoutes,
  ...mapRoutes,
  ...exportRoutes,
  ...importRoutes,
  ...accountRoutes,
};

export default function RootNavigator() {
  const { colors, dark, animation } = useTheme();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, ...colors } }),
    [colors, dark],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: animation.scale ? 'default' : 'none' }}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        {Object.entries(ROUTES).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
