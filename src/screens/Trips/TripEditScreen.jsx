import TripForm from '../../components/trips/TripForm';
import TripLoader from '../../components/trips/TripLoader';
import useFeedback from '../../hooks/useFeedback';
import { useUpdateTripMutation } from '../../store/tripEndpoints';

/** Params: `tripId`. */
export default function TripEditScreen({ navigation }) {
  const { showMessage } = useFeedback();
  const [updateTrip] = useUpdateTripMutation();

  async function saveTrip({ id }, changes) {
    await updateTrip({ id, ...changes }).unwrap();
    showMessage('Trip saved');
    navigation.goBack();
  }

  return (
    <TripLoader title="Edit trip">
      {trip => <TripForm title="Edit trip" trip={trip} onSave={saveTrip} />}
    </TripLoader>
  );
}
