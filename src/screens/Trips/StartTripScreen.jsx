import StartTripForm from '../../components/trips/StartTripForm';
import TripDraftLoader from '../../components/trips/TripDraftLoader';
import { createActiveTripDraft } from '../../domain/tripDrafts';

/** Params: `vehicleId`, and optionally `prefill`, which holds trip fields to start with. */
export default function StartTripScreen({ route }) {
  const { vehicleId, prefill } = route.params;
  return (
    <TripDraftLoader title="Start trip" vehicleId={vehicleId}>
      {context => <StartTripForm draft={{ ...createActiveTripDraft(context), ...prefill }} />}
    </TripDraftLoader>
  );
}
