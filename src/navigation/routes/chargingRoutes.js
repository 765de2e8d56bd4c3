import NetworkStopsScreen from '../../screens/Charging/NetworkStopsScreen';

export const chargingRoutes = {
  NetworkStops: NetworkStopsScreen,
};
