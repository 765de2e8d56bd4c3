import PurposeField from './PurposeField';
import TripEndFields from './TripEndFields';
import TripStartFields from './TripStartFields';
import TripVehicleField from './TripVehicleField';
import { activeTripSchema, completedTripSchema } from '../../domain/tripSchemas';
import useSaveForm from '../../hooks/useSaveForm';
import SectionHeader from '../common/SectionHeader';
import CurrencyField from '../form/CurrencyField';
import DateTimeField from '../form/DateTimeField';
import FieldRow from '../form/FieldRow';
import FormScreen from '../form/FormScreen';
import MoreDetails from '../form/MoreDetails';
import NotesField from '../form/NotesField';
import NumberField from '../form/NumberField';
import TextField from '../form/TextField';

/** Every field of `trip`, which is a stored trip or a draft. An active trip keeps its vehicle. */
export default function TripForm({ title, trip, onSave }) {
  const isCompleted = trip.status === 'completed';
  const schema = isCompleted ? completedTripSchema : activeTripSchema;
  const form = useSaveForm({ schema, defaultValues: trip, onSave });

  return (
    <FormScreen title={title} form={form} submitButton={{ label: 'Save trip' }}>
      {isCompleted && <TripVehicleField />}
      <TextField name="title" label="Title (optional)" nextField="startOdometer" />
      <SectionHeader title="Start" />
      <DateTimeField name="startAt" label="Started" dependentFields={['endAt']} />
      <TripStartFields nextField={isCompleted ? 'endOdometer' : undefined} />
      {isCompleted && (
        <>
          <SectionHeader title="End" />
          <DateTimeField name="endAt" label="Ended" />
          <TripEndFields />
        </>
      )}
      <MoreDetails
        fieldNames={['notes', 'batteryKwh']}
        isInitiallyOpen={trip.notes !== null || trip.purpose !== 'personal'}
      >
        <PurposeField />
        <NotesField />
        <FieldRow>
          <NumberField name="batteryKwh" label="Battery size" unit="kWh" />
          <CurrencyField />
        </FieldRow>
      </MoreDetails>
    </FormScreen>
  );
}
