import BatteryLevelFields from './BatteryLevelFields';
import DeleteStopButton from './DeleteStopButton';
import EnergyCostFields from './EnergyCostFields';
import StopMetricsCard from './StopMetricsCard';
import StopSiteFields from './StopSiteFields';
import StopTimeFields from './StopTimeFields';
import StopTripField from './StopTripField';
import StopVehicleChip from './StopVehicleChip';
import TariffControls from './TariffControls';
import { stopSchema } from '../../domain/stopSchemas';
import useStationDetection from '../../hooks/useStationDetection';
import useStopForm from '../../hooks/useStopForm';
import FormScreen from '../form/FormScreen';
import LocationField from '../form/LocationField';
import MoreDetails from '../form/MoreDetails';
import NotesField from '../form/NotesField';
import OdometerField from '../form/OdometerField';

/** Every field of a stop. `station` is the one that `draft` was filled in from, if any. */
export default function StopForm({ title, draft, station }) {
  const form = useStopForm({ schema: stopSchema, draft });
  const detection = useStationDetection(form, station);
  const isTripRelevant = draft.tripId !== null || form.hasActiveTrip;

  return (
    <FormScreen
      title={title}
      form={form}
      submitButton={{ label: 'Save stop' }}
      headerActions={<StopVehicleChip form={form} />}
    >
      <StopSiteFields form={form} detection={detection} />
      <EnergyCostFields form={form} nextField="startPct" />
      <TariffControls form={form} />
      <BatteryLevelFields form={form} endProps={{ nextField: 'odometer' }} />
      <StopTimeFields form={form} />
      <OdometerField name="odometer" label="Odometer (optional)" nextField="address" />
      <LocationField
        label="Location"
        shouldLocateOnOpen={draft.isStartAutomatic && !station}
        onLocate={detection.suggestSite}
      />
      {isTripRelevant && <StopTripField form={form} />}
      <StopMetricsCard stop={form.stop} />
      <MoreDetails fieldNames={['notes']} isInitiallyOpen={draft.notes !== null}>
        {!isTripRelevant && <StopTripField form={form} />}
        <NotesField />
      </MoreDetails>
      {draft.id !== null && <DeleteStopButton stopId={draft.id} onDeleted={form.closeForm} />}
    </FormScreen>
  );
}
