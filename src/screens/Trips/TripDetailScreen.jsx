import CompletedTripView from '../../components/trips/CompletedTripView';
import TripLoader from '../../components/trips/TripLoader';

/** Params: `tripId`, of a completed trip. */
export default function TripDetailScreen() {
  return <TripLoader title="Trip">{trip => <CompletedTripView trip={trip} />}</TripLoader>;
}
