import NetworkStopsScreen from '../../screens/Charging/NetworkStopsScreen';
import StopEditScreen from '../../screens/Charging/StopEditScreen';

export const chargingRoutes = {
  NetworkStops: NetworkStopsScreen,
  StopEdit: StopEditScreen,
};
