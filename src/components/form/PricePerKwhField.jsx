import NumberField from './NumberField';

export default function PricePerKwhField({ currency, ...props }) {
  return <NumberField kind="signed" unit={`${currency}/kWh`} {...props} />;
}
