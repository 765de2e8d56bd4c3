import HomeChargeScreen from '../../screens/Charging/HomeChargeScreen';
import NetworkStopsScreen from '../../screens/Charging/NetworkStopsScreen';
import StopEditScreen from '../../screens/Charging/StopEditScreen';
import SavedLocationEditScreen from '../../screens/SavedLocations/SavedLocationEditScreen';
import SavedLocationsScreen from '../../screens/SavedLocations/SavedLocationsScreen';

export const chargingRoutes = {
  NetworkStops: NetworkStopsScreen,
  StopEdit: StopEditScreen,
  HomeCharge: HomeChargeScreen,
  SavedLocations: SavedLocationsScreen,
  SavedLocationEdit: SavedLocationEditScreen,
};
