import useFormatter from '../../hooks/useFormatter';
import NumberField from '../form/NumberField';

/** Edits a total in `currency`, which can be negative. */
export default function AmountField({ currency, ...props }) {
  const fractionDigits = useFormatter().getCurrencyDigitCount(currency);
  return <NumberField kind="signed" fractionDigits={fractionDigits} hasFixedFraction {...props} />;
}
