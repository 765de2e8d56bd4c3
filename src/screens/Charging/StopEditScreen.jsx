import { skipToken } from '@reduxjs/toolkit/query';

import DefaultVehicleGate from '../../components/charging/DefaultVehicleGate';
import StopForm from '../../components/charging/StopForm';
import RecordLoader from '../../components/layout/RecordLoader';
import {
  addStation,
  createStopDraft,
  createStoredStopDraft,
  createTripStopDraft,
} from '../../domain/stopDrafts';
import useNetworks from '../../hooks/useNetworks';
import useSavedLocations from '../../hooks/useSavedLocations';
import useSettings from '../../hooks/useSettings';
import { useGetStopQuery } from '../../store/stopEndpoints';
import { useGetTripQuery } from '../../store/tripEndpoints';

/**
 * Params: `stopId` to edit a stop. A new one optionally takes `tripId`, and `prefill`, whose
 * `station` is in the server's shape.
 */
export default function StopEditScreen({ route }) {
  const { stopId, tripId, prefill } = route.params ?? {};
  const { currency } = useSettings();
  const { networks } = useNetworks();
  const savedLocations = useSavedLocations();
  const stopQuery = useGetStopQuery(stopId ?? skipToken);
  const tripQuery = useGetTripQuery(tripId ?? skipToken);
  const station = prefill?.station;
  const title = stopId ? 'Edit stop' : 'New stop';

  function renderForm(draft) {
    const filledDraft = station ? addStation(draft, station, { networks, savedLocations }) : draft;
    return <StopForm title={title} draft={filledDraft} station={station} />;
  }

  if (stopId) {
    return (
      <RecordLoader title={title} query={stopQuery}>
        {stop => renderForm(createStoredStopDraft(stop))}
      </RecordLoader>
    );
  }
  if (tripId) {
    return (
      <RecordLoader title={title} query={tripQuery}>
        {trip => renderForm(createTripStopDraft(trip, Date.now()))}
      </RecordLoader>
    );
  }
  return (
    <DefaultVehicleGate title={title}>
      {vehicle => renderForm(createStopDraft({ vehicleId: vehicle.id, currency, now: Date.now() }))}
    </DefaultVehicleGate>
  );
}
