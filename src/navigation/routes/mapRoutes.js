import LocationSearchScreen from '../../screens/Map/LocationSearchScreen';
import NearbyScreen from '../../screens/Map/NearbyScreen';
import PlanAssumptionsScreen from '../../screens/Map/PlanAssumptionsScreen';
import RoutePlannerScreen from '../../screens/Map/RoutePlannerScreen';
import TripMapScreen from '../../screens/Map/TripMapScreen';

export const mapRoutes = {
  TripMap: TripMapScreen,
  Nearby: NearbyScreen,
  RoutePlanner: RoutePlannerScreen,
  PlanAssumptions: PlanAssumptionsScreen,
  LocationSearch: LocationSearchScreen,
};
