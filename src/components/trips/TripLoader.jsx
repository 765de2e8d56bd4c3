import { useRoute } from '@react-navigation/native';

import { useGetTripQuery } from '../../store/tripEndpoints';
import RecordLoader from '../layout/RecordLoader';

/** Renders `children(trip)` for the route's `tripId` param. */
export default function TripLoader({ title, children }) {
  const query = useGetTripQuery(useRoute().params.tripId);
  return (
    <RecordLoader title={title} query={query}>
      {children}
    </RecordLoader>
  );
}
