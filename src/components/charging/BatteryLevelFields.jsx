import FieldRow from '../form/FieldRow';
import PercentField from '../form/PercentField';

/** `startHint` goes beneath the start level, and other props to the end level's field. */
export default function BatteryLevelFields({ form, startHint, ...endProps }) {
  return (
    <FieldRow>
      <PercentField
        name="startPct"
        label="Start battery"
        hint={startHint}
        nextField="endPct"
        onEdit={form.updateEstimate}
      />
      <PercentField name="endPct" label="End battery" onEdit={form.updateEstimate} {...endProps} />
    </FieldRow>
  );
}
