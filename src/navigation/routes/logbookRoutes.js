import AboutScreen from '../../screens/About/AboutScreen';
import NetworkEditScreen from '../../screens/Networks/NetworkEditScreen';
import NetworksScreen from '../../screens/Networks/NetworksScreen';
import ElectricityPriceScreen from '../../screens/Settings/ElectricityPriceScreen';
import SettingsScreen from '../../screens/Settings/SettingsScreen';
import ActiveTripScreen from '../../screens/Trips/ActiveTripScreen';
import AllTripsScreen from '../../screens/Trips/AllTripsScreen';
import EndTripScreen from '../../screens/Trips/EndTripScreen';
import PastTripScreen from '../../screens/Trips/PastTripScreen';
import StartTripScreen from '../../screens/Trips/StartTripScreen';
import TripDetailScreen from '../../screens/Trips/TripDetailScreen';
import TripEditScreen from '../../screens/Trips/TripEditScreen';
import VehicleEditScreen from '../../screens/Vehicles/VehicleEditScreen';
import VehiclesScreen from '../../screens/Vehicles/VehiclesScreen';

export const logbookRoutes = {
  AllTrips: AllTripsScreen,
  StartTrip: StartTripScreen,
  ActiveTrip: ActiveTripScreen,
  EndTrip: EndTripScreen,
  PastTrip: PastTripScreen,
  TripDetail: TripDetailScreen,
  TripEdit: TripEditScreen,
  Vehicles: VehiclesScreen,
  VehicleEdit: VehicleEditScreen,
  Networks: NetworksScreen,
  NetworkEdit: NetworkEditScreen,
  Settings: SettingsScreen,
  ElectricityPrice: ElectricityPriceScreen,
  About: AboutScreen,
};
