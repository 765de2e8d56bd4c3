import { useDispatch } from 'react-redux';

import TextButton from '../../components/common/TextButton';
import FormScreen from '../../components/form/FormScreen';
import NumberField from '../../components/form/NumberField';
import { fuelSchema, getFuelUnits } from '../../domain/fuel';
import useFeedback from '../../hooks/useFeedback';
import useSaveForm from '../../hooks/useSaveForm';
import useSettings from '../../hooks/useSettings';
import { updateSettings } from '../../store/settingsSlice';

export default function FuelComparisonScreen({ navigation }) {
  const dispatch = useDispatch();
  const settings = useSettings();
  const { runAction, showMessage } = useFeedback();
  const { currency, fuelPricePerLiter, fuelLitersPerMile } = settings;
  const units = getFuelUnits(settings);
  const form = useSaveForm({
    schema: fuelSchema,
    defaultValues: {
      fuelPricePerLiter,
      consumption: fuelLitersPerMile && units.fromLitersPerMile(fuelLitersPerMile),
    },
    onSave: async (values, changes) => {
      await dispatch(
        updateSettings({
          fuelPricePerLiter: values.fuelPricePerLiter,
          fuelLitersPerMile:
            'consumption' in changes
              ? units.toLitersPerMile(values.consumption)
              : fuelLitersPerMile,
        }),
      );
      showMessage('Comparison saved');
      navigation.goBack();
    },
  });

  async function removeComparison() {
    await dispatch(updateSettings({ fuelPricePerLiter: null, fuelLitersPerMile: null }));
    showMessage('Comparison removed');
    form.closeForm();
  }

  return (
    <FormScreen
      title="Compare with gasoline"
      form={form}
      submitButton={{ label: 'Save comparison' }}
    >
      <NumberField
        name="fuelPricePerLiter"
        label="Fuel price"
        unit={`${currency}/${units.volumeUnit}`}
        scale={units.litersPerVolumeUnit}
        fractionDigits={3}
        hint="What you would pay at the pump."
        nextField="consumption"
        autoFocus
      />
      <NumberField
        name="consumption"
        label="Fuel consumption"
        unit={units.consumptionUnit}
        fractionDigits={1}
        hint="Of the gasoline car that you would drive instead."
      />
      {fuelPricePerLiter !== null && (
        <TextButton
          label="Remove comparison"
          color="error"
          onPress={() => runAction(removeComparison)}
        />
      )}
    </FormScreen>
  );
}
