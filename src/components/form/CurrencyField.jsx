import { useFormState } from 'react-hook-form';

import SelectField from './SelectField';
import useSettings from '../../hooks/useSettings';
import { getCurrencyOptions } from '../../utils/currencyOptions';

export default function CurrencyField() {
  const { currency } = useSettings();
  const { defaultValues } = useFormState();
  const options = getCurrencyOptions(currency, defaultValues.currency);
  return <SelectField name="currency" label="Currency" options={options} />;
}
