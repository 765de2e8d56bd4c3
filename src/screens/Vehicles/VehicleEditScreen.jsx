import SectionHeader from '../../components/common/SectionHeader';
import FieldRow from '../../components/form/FieldRow';
import FormScreen from '../../components/form/FormScreen';
import MoreDetails from '../../components/form/MoreDetails';
import NumberField from '../../components/form/NumberField';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import ConnectorsField from '../../components/vehicles/ConnectorsField';
import VinField from '../../components/vehicles/VinField';
import { createEmptyRecord } from '../../domain/recordFields';
import { EFFICIENCY_UNITS, getDefaultEfficiencyUnit } from '../../domain/units';
import { getVehicleName, vehicleSchema } from '../../domain/vehicleSchema';
import useFeedback from '../../hooks/useFeedback';
import useSaveForm from '../../hooks/useSaveForm';
import useSettings from '../../hooks/useSettings';
import useVehicles from '../../hooks/useVehicles';
import { useCreateVehicleMutation, useUpdateVehicleMutation } from '../../store/vehicleEndpoints';

/** Params: `vehicleId`, or none for a new vehicle. */
export default function VehicleEditScreen({ navigation, route }) {
  const vehicleId = route.params?.vehicleId;
  const { unit } = useSettings();
  const { getVehicle } = useVehicles();
  const { showMessage } = useFeedback();
  const [createVehicle] = useCreateVehicleMutation();
  const [updateVehicle] = useUpdateVehicleMutation();

  async function saveVehicle(values, changes) {
    const name = getVehicleName(values);
    if (vehicleId) {
      await updateVehicle({
        ...changes,
        ...('name' in changes && { name }),
        id: vehicleId,
      }).unwrap();
    } else {
      await createVehicle({ ...values, name }).unwrap();
    }
    showMessage(`${name} saved`);
    navigation.goBack();
  }

  const form = useSaveForm({
    schema: vehicleSchema,
    defaultValues: vehicleId ? getVehicle(vehicleId) : createEmptyRecord('vehicles'),
    onSave: saveVehicle,
  });
  const efficiencyOptions = [
    { value: null, label: `Follow Settings (${getDefaultEfficiencyUnit(unit)})` },
    ...EFFICIENCY_UNITS.map(value => ({ value, label: value })),
  ];

  return (
    <FormScreen
      title={vehicleId ? 'Edit vehicle' : 'Add vehicle'}
      form={form}
      submitButton={{ label: 'Save vehicle' }}
    >
      <NumberField
        name="batteryKwh"
        label="Battery size"
        unit="kWh"
        hint={
          vehicleId ? 'Earlier trips keep their figures.' : 'Usable size. All else is optional.'
        }
        nextField="name"
      />
      <TextField
        name="name"
        label="Name"
        placeholder="My EV"
        autoCapitalize="words"
        nextField="vin"
      />
      <SectionHeader title="Make and model" />
      <VinField />
      <TextField name="make" label="Make" autoCapitalize="words" nextField="model" />
      <FieldRow>
        <TextField name="model" label="Model" autoCapitalize="words" nextField="year" />
        <NumberField name="year" label="Year" kind="integer" />
      </FieldRow>
      <MoreDetails isInitiallyOpen={Boolean(vehicleId)}>
        <SelectField name="efficiencyUnit" label="Efficiency unit" options={efficiencyOptions} />
        <ConnectorsField />
      </MoreDetails>
    </FormScreen>
  );
}
