import NumberField from './NumberField';
import { convertFromMiles } from '../../domain/units';
import useSettings from '../../hooks/useSettings';

/** Edits a value in miles, shown in the person's unit. */
export default function OdometerField(props) {
  const { unit } = useSettings();
  return (
    <NumberField unit={unit} scale={convertFromMiles(1, unit)} fractionDigits={1} {...props} />
  );
}
