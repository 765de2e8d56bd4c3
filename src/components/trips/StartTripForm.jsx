import { useNavigation } from '@react-navigation/native';

import PurposeField from './PurposeField';
import TripStartFields from './TripStartFields';
import TripVehicleField from './TripVehicleField';
import { activeTripSchema } from '../../domain/tripSchemas';
import useSaveForm from '../../hooks/useSaveForm';
import { useCreateTripMutation } from '../../store/tripEndpoints';
import DateTimeField from '../form/DateTimeField';
import FormScreen from '../form/FormScreen';
import MoreDetails from '../form/MoreDetails';
import NotesField from '../form/NotesField';
import TextField from '../form/TextField';

export default function StartTripForm({ draft }) {
  const navigation = useNavigation();
  const [createTrip] = useCreateTripMutation();
  const form = useSaveForm({
    schema: activeTripSchema.omit(['batteryKwh']),
    defaultValues: draft,
    onSave: async values => {
      const tripId = await createTrip(values).unwrap();
      navigation.replace('ActiveTrip', { tripId });
    },
  });

  return (
    <FormScreen
      title="Start trip"
      form={form}
      submitButton={{ label: 'Start trip', icon: 'play', tone: 'accent' }}
    >
      <TripVehicleField />
      <TripStartFields shouldLocateOnOpen={draft.startLat === null} nextField="title" />
      <TextField name="title" label="Title (optional)" />
      <MoreDetails fieldNames={['notes']}>
        <PurposeField />
        <DateTimeField name="startAt" label="Started" />
        <NotesField />
      </MoreDetails>
    </FormScreen>
  );
}
