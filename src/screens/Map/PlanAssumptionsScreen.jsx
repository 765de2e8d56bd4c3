import FieldRow from '../../components/form/FieldRow';
import FormScreen from '../../components/form/FormScreen';
import NumberField from '../../components/form/NumberField';
import PercentField from '../../components/form/PercentField';
import { planAssumptionsSchema } from '../../domain/planAssumptions';
import { convertFromMiles, getDefaultEfficiencyUnit } from '../../domain/units';
import useSaveForm from '../../hooks/useSaveForm';
import useSettings from '../../hooks/useSettings';
import useVehicles from '../../hooks/useVehicles';

/** Params: `vehicleId`, the plan's current `assumptions`, and the `overrides` among them. */
export default function PlanAssumptionsScreen({ navigation, route }) {
  const { vehicleId, assumptions, overrides } = route.params;
  const { efficiencySource, ...defaultValues } = assumptions;
  const { unit } = useSettings();
  const { name } = useVehicles().getVehicle(vehicleId);
  const form = useSaveForm({
    schema: planAssumptionsSchema,
    defaultValues,
    onSave: (_, changes) =>
      navigation.popTo(
        'RoutePlanner',
        { overrides: { ...overrides, ...changes } },
        { merge: true },
      ),
  });
  const efficiencyHints = {
    average: `The average of ${name}. Lower it for cold weather, high speed or a heavy load.`,
    typical: `A typical value, until ${name} has an average of its own.`,
    entered: 'Your own value, for this plan only.',
  };

  return (
    <FormScreen title="Adjust the plan" form={form} submitButton={{ label: 'Update plan' }}>
      <FieldRow>
        <PercentField name="startPct" label="Start battery" nextField="reservePct" />
        <PercentField
          name="reservePct"
          label="Reserve"
          hint="The lowest level you’ll accept."
          nextField="milesPerKwh"
        />
      </FieldRow>
      <NumberField
        name="milesPerKwh"
        label="Efficiency"
        unit={getDefaultEfficiencyUnit(unit)}
        scale={convertFromMiles(1, unit)}
        fractionDigits={2}
        hint={efficiencyHints[efficiencySource]}
      />
    </FormScreen>
  );
}
