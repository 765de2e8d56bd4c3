import FuelComparisonScreen from '../../screens/Dashboard/FuelComparisonScreen';
import VehicleDetailScreen from '../../screens/Vehicles/VehicleDetailScreen';

export const dashboardRoutes = {
  VehicleDetail: VehicleDetailScreen,
  FuelComparison: FuelComparisonScreen,
};
