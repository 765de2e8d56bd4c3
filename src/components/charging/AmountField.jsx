import NumberField from '../form/NumberField';

/** Edits a total in `currency`, which can be negative. */
export default function AmountField({ currency, ...props }) {
  return <NumberField kind="signed" fractionDigits={2} hasFixedFraction {...props} />;
}
