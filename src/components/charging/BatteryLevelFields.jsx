import FieldRow from '../form/FieldRow';
import PercentField from '../form/PercentField';

export default function BatteryLevelFields({ form, startProps, endProps }) {
  return (
    <FieldRow>
      <PercentField
        name="startPct"
        label="Start battery"
        nextField="endPct"
        onEdit={form.updateEstimate}
        {...startProps}
      />
      <PercentField name="endPct" label="End battery" onEdit={form.updateEstimate} {...endProps} />
    </FieldRow>
  );
}
