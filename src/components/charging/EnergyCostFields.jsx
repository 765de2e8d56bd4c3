import AmountField from './AmountField';
import CurrencyButton from './CurrencyButton';
import { getCurrencyPair } from '../../domain/stopRules';
import FieldRow from '../form/FieldRow';
import NumberField from '../form/NumberField';

function getCostHint({ stop, tariff }) {
  if (!stop.isCostAutomatic || !tariff) {
    return undefined;
  }
  return tariff.pricePerMinute && stop.endAt === null ? 'Needs the end time' : 'From your price';
}

export default function EnergyCostFields({ form, nextField }) {
  const { stop, initialDraft, totalCurrency, isForeign, setValues } = form;
  // A stored stop can hold an amount in a currency that its totals no longer use.
  const isConversionStale = ![null, totalCurrency].includes(stop.convertedCurrency);
  const isConversionAutomatic = stop.typedConversionPair === null && stop.convertedCost !== null;

  return (
    <>
      <FieldRow>
        <NumberField
          name="kwh"
          label="Energy"
          unit="kWh"
          fractionDigits={stop.isEnergyEstimated ? 1 : 3}
          hint={stop.isEnergyEstimated ? 'Estimated' : undefined}
          nextField="cost"
          onEdit={() => setValues({ isEnergyEstimated: false })}
        />
        <AmountField
          name="cost"
          label="Cost"
          currency={stop.currency}
          hint={getCostHint(form)}
          trailing={
            <CurrencyButton
              currency={stop.currency}
              initialCurrency={initialDraft.currency}
              onChange={currency => setValues({ isCostAutomatic: false, currency })}
            />
          }
          nextField={isForeign ? 'convertedCost' : nextField}
          onEdit={() => setValues({ isCostAutomatic: false })}
        />
      </FieldRow>
      {isForeign && (
        <AmountField
          name="convertedCost"
          label={`Amount in ${totalCurrency}`}
          currency={totalCurrency}
          unit={totalCurrency}
          hint={
            isConversionAutomatic && stop.id === null
              ? 'At the rate you last used. Change it to match your statement.'
              : `Optional. Without it, totals list ${stop.currency} separately.`
          }
          nextField={nextField}
          {...(isConversionStale && { value: '' })}
          onEdit={() =>
            setValues({
              typedConversionPair: getCurrencyPair(stop.currency, totalCurrency),
              convertedCurrency: totalCurrency,
            })
          }
        />
      )}
    </>
  );
}
