import { useDispatch } from 'react-redux';
import { object } from 'yup';

import FormScreen from '../../components/form/FormScreen';
import PricePerKwhField from '../../components/form/PricePerKwhField';
import { defineAmount } from '../../domain/fieldRules';
import useFeedback from '../../hooks/useFeedback';
import useSaveForm from '../../hooks/useSaveForm';
import useSettings from '../../hooks/useSettings';
import { updateSettings } from '../../store/settingsSlice';

const schema = object({ defaultPrice: defineAmount() });

export default function ElectricityPriceScreen({ navigation }) {
  const dispatch = useDispatch();
  const { currency, defaultPrice } = useSettings();
  const { showMessage } = useFeedback();
  const form = useSaveForm({
    schema,
    defaultValues: { defaultPrice },
    onSave: async values => {
      await dispatch(updateSettings(values));
      showMessage('Price saved');
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Electricity price" form={form} submitButton={{ label: 'Save price' }}>
      <PricePerKwhField
        name="defaultPrice"
        label="Price at home"
        currency={currency}
        hint="From your electricity bill. It fills in new trips and home charges; earlier ones keep their price."
        autoFocus
      />
    </FormScreen>
  );
}
