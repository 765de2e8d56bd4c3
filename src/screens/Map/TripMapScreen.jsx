import SingleTripMap from '../../components/map/SingleTripMap';
import TripLoader from '../../components/trips/TripLoader';

/** Params: `tripId`. */
export default function TripMapScreen() {
  return <TripLoader title="Map">{trip => <SingleTripMap trip={trip} />}</TripLoader>;
}
