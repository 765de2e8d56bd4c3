import NumberField from './NumberField';

export default function PercentField(props) {
  return <NumberField kind="integer" unit="%" {...props} />;
}
