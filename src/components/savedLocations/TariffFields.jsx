import { minutesInHour } from 'date-fns/constants';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';

import MinuteOfDayField from './MinuteOfDayField';
import SwitchRow from '../common/SwitchRow';
import CurrencyField from '../form/CurrencyField';
import FieldRow from '../form/FieldRow';
import MoreDetails from '../form/MoreDetails';
import NumberField from '../form/NumberField';
import PricePerKwhField from '../form/PricePerKwhField';

const TYPICAL_WINDOW = {
  offPeakStartMinute: 22 * minutesInHour,
  offPeakEndMinute: 6 * minutesInHour,
};

export default function TariffFields() {
  const { getValues, setValue } = useFormContext();
  const { defaultValues } = useFormState();
  const currency = useWatch({ name: 'currency' });
  const { field: offPeakSwitch } = useController({ name: 'hasOffPeak' });

  function toggleOffPeak(hasOffPeak) {
    Object.entries(TYPICAL_WINDOW).forEach(([name, minuteOfDay]) =>
      setValue(name, getValues(name) ?? minuteOfDay),
    );
    offPeakSwitch.onChange(hasOffPeak);
  }

  return (
    <>
      <PricePerKwhField
        name="pricePerKwh"
        label="Price"
        currency={currency}
        hint="Enter 0 if it’s free. Past stops keep their cost."
      />
      <SwitchRow
        label="Cheaper off-peak hours"
        value={offPeakSwitch.value}
        onChange={toggleOffPeak}
      />
      {offPeakSwitch.value && (
        <>
          <PricePerKwhField name="offPeakPricePerKwh" label="Off-peak price" currency={currency} />
          <FieldRow>
            <MinuteOfDayField
              name="offPeakStartMinute"
              label="From"
              dependentFields={['offPeakEndMinute']}
            />
            <MinuteOfDayField name="offPeakEndMinute" label="Until" />
          </FieldRow>
        </>
      )}
      <MoreDetails
        fieldNames={['pricePerMinute', 'fixedFee']}
        isInitiallyOpen={defaultValues.pricePerMinute !== null || defaultValues.fixedFee !== null}
      >
        <FieldRow>
          <NumberField
            name="pricePerMinute"
            label="Per minute"
            unit={currency}
            nextField="fixedFee"
          />
          <NumberField name="fixedFee" label="Fee per charge" unit={currency} />
        </FieldRow>
        <CurrencyField />
      </MoreDetails>
    </>
  );
}
