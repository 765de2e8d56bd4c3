import TripDraftLoader from '../../components/trips/TripDraftLoader';
import TripForm from '../../components/trips/TripForm';
import { createPastTripDraft, createRepeatedTripDraft } from '../../domain/tripDrafts';
import useFeedback from '../../hooks/useFeedback';
import { useCreateTripMutation } from '../../store/tripEndpoints';

/** Params: optionally `repeatedTrip`, whose route and distance the new trip takes. */
export default function PastTripScreen({ navigation, route }) {
  const repeatedTrip = route.params?.repeatedTrip;
  const title = repeatedTrip ? 'Repeat trip' : 'Add a past trip';
  const createDraft = repeatedTrip ? createRepeatedTripDraft : createPastTripDraft;
  const { showMessage } = useFeedback();
  const [createTrip] = useCreateTripMutation();

  async function saveTrip(values) {
    const tripId = await createTrip(values).unwrap();
    showMessage('Trip saved');
    navigation.replace('TripDetail', { tripId });
  }

  return (
    <TripDraftLoader title={title} vehicleId={repeatedTrip?.vehicleId}>
      {context => (
        <TripForm title={title} trip={createDraft(context, repeatedTrip)} onSave={saveTrip} />
      )}
    </TripDraftLoader>
  );
}
