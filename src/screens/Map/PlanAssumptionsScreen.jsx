import FieldRow from '../../components/form/FieldRow';
import FormScreen from '../../components/form/FormScreen';
import NumberField from '../../components/form/NumberField';
import PercentField from '../../components/form/PercentField';
import { createPlanAssumptionsSchema } from '../../domain/planAssumptions';
import {
  convertEfficiency,
  convertToMilesPerKwh,
  getDefaultEfficiencyUnit,
} from '../../domain/units';
import useSaveForm from '../../hooks/useSaveForm';
import useSettings from '../../hooks/useSettings';
import useVehicles from '../../hooks/useVehicles';

/** Params: `vehicleId`, the plan's current `assumptions`, and the `overrides` among them. */
export default function PlanAssumptionsScreen({ navigation, route }) {
  const { vehicleId, assumptions, overrides } = route.params;
  const { startPct, reservePct, milesPerKwh, efficiencySource } = assumptions;
  const { unit } = useSettings();
  const { name, efficiencyUnit: vehicleUnit } = useVehicles().getVehicle(vehicleId);
  const efficiencyUnit = vehicleUnit ?? getDefaultEfficiencyUnit(unit);

  function returnOverrides(_, { efficiency, ...levelChanges }) {
    const changes = {
      ...levelChanges,
      ...(efficiency && { milesPerKwh: convertToMilesPerKwh(efficiency, efficiencyUnit) }),
    };
    navigation.popTo('RoutePlanner', { overrides: { ...overrides, ...changes } }, { merge: true });
  }

  const form = useSaveForm({
    schema: createPlanAssumptionsSchema(efficiencyUnit),
    defaultValues: {
      startPct,
      reservePct,
      efficiency: convertEfficiency(milesPerKwh, efficiencyUnit),
    },
    onSave: returnOverrides,
  });
  const efficiencyHints = {
    average: `The average of ${name}. Cold, speed and a heavy load use more energy.`,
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
          hint="Always kept spare."
          nextField="efficiency"
        />
      </FieldRow>
      <NumberField
        name="efficiency"
        label="Efficiency"
        unit={efficiencyUnit}
        fractionDigits={efficiencyUnit.startsWith('Wh') ? 0 : 2}
        hint={efficiencyHints[efficiencySource]}
      />
    </FormScreen>
  );
}
