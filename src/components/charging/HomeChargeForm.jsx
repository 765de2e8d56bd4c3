import { useNavigation } from '@react-navigation/native';

import BatteryLevelFields from './BatteryLevelFields';
import EnergyCostFields from './EnergyCostFields';
import HomeChargeSummary from './HomeChargeSummary';
import StopTimeFields from './StopTimeFields';
import StopTripField from './StopTripField';
import StopVehicleChip from './StopVehicleChip';
import TariffControls from './TariffControls';
import { homeChargeSchema } from '../../domain/stopSchemas';
import { createSavedLocationSite } from '../../domain/stopSites';
import { listHomeLocations } from '../../domain/tariffs';
import useFeedback from '../../hooks/useFeedback';
import useSavedLocations from '../../hooks/useSavedLocations';
import useStopForm from '../../hooks/useStopForm';
import { useLazyGetLatestReadingsQuery } from '../../store/vehicleEndpoints';
import Notice from '../common/Notice';
import FormScreen from '../form/FormScreen';
import MoreDetails from '../form/MoreDetails';
import NotesField from '../form/NotesField';
import Select from '../form/Select';

/** A stop that needs only its end level. It never asks for the device's position. */
export default function HomeChargeForm({ title, draft }) {
  const navigation = useNavigation();
  const { runAction } = useFeedback();
  const homes = listHomeLocations(useSavedLocations());
  const [getLatestReadings] = useLazyGetLatestReadingsQuery();
  const form = useStopForm({ schema: homeChargeSchema, draft });
  const { stop, tariff, initialDraft, setValues } = form;
  const isStartPrefilled = stop.startPct !== null && !form.methods.formState.dirtyFields.startPct;

  async function copyBatteryLevel(vehicleId) {
    const readings = await getLatestReadings({ vehicleId }).unwrap();
    setValues({ startPct: readings.batteryPct }, { isAutomatic: true });
    form.updateEstimate();
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitButton={{ label: 'Save charge' }}
      headerActions={
        <StopVehicleChip form={form} onEdit={id => runAction(() => copyBatteryLevel(id))} />
      }
    >
      <BatteryLevelFields
        form={form}
        startProps={{
          hint: isStartPrefilled ? 'Your last reading' : undefined,
          autoFocus: initialDraft.startPct === null,
        }}
        endProps={{ autoFocus: initialDraft.startPct !== null, onSubmitEditing: form.submitForm }}
      />
      <TariffControls form={form} />
      <HomeChargeSummary form={form} />
      {!tariff && (
        <Notice
          icon="cash"
          message="Set your electricity price, and home charges work out their cost."
          action={{ label: 'Set price', onPress: () => navigation.navigate('ElectricityPrice') }}
        />
      )}
      {homes.length > 1 && (
        <Select
          label="Location"
          options={homes.map(home => ({ value: home.id, label: home.name }))}
          value={stop.savedLocationId}
          onChange={id => setValues(createSavedLocationSite(homes.find(home => home.id === id)))}
        />
      )}
      {form.hasActiveTrip && <StopTripField form={form} />}
      <MoreDetails
        fieldNames={['kwh', 'cost', 'convertedCost', 'endAt', 'notes']}
        isInitiallyOpen={Boolean(tariff?.pricePerMinute)}
      >
        <StopTimeFields form={form} />
        <EnergyCostFields form={form} />
        <NotesField />
      </MoreDetails>
    </FormScreen>
  );
}
