import EndTripForm from '../../components/trips/EndTripForm';
import TripLoader from '../../components/trips/TripLoader';

/** Params: `tripId`. It opens from the Active Trip screen only. */
export default function EndTripScreen() {
  return <TripLoader title="End trip">{trip => <EndTripForm trip={trip} />}</TripLoader>;
}
