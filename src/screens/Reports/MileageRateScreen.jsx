import { useDispatch } from 'react-redux';

import FormScreen from '../../components/form/FormScreen';
import NumberField from '../../components/form/NumberField';
import { mileageRateSchema } from '../../domain/mileage';
import { convertRateFromMiles } from '../../domain/units';
import useFeedback from '../../hooks/useFeedback';
import useFormatter from '../../hooks/useFormatter';
import useSaveForm from '../../hooks/useSaveForm';
import useSettings from '../../hooks/useSettings';
import { updateSettings } from '../../store/settingsSlice';

export default function MileageRateScreen({ navigation }) {
  const dispatch = useDispatch();
  const { mileageRate } = useSettings();
  const { currency, unit, unitName } = useFormatter();
  const { showMessage } = useFeedback();
  const form = useSaveForm({
    schema: mileageRateSchema,
    defaultValues: { mileageRate },
    onSave: async values => {
      await dispatch(updateSettings(values));
      showMessage('Rate saved');
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Mileage rate" form={form} submitButton={{ label: 'Save rate' }}>
      <NumberField
        name="mileageRate"
        label={`Rate per ${unitName}`}
        unit={`${currency}/${unit}`}
        scale={convertRateFromMiles(1, unit)}
        hint="What your employer or tax office pays. It applies to every trip in the report."
        autoFocus
      />
    </FormScreen>
  );
}
