import { useState } from 'react';

import NetworkField from '../../components/charging/NetworkField';
import SectionHeader from '../../components/common/SectionHeader';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import PositionField from '../../components/savedLocations/PositionField';
import TariffFields from '../../components/savedLocations/TariffFields';
import {
  createLocationDraft,
  createStoredLocationDraft,
  savedLocationSchema,
} from '../../domain/savedLocationSchema';
import useFeedback from '../../hooks/useFeedback';
import useSavedLocations from '../../hooks/useSavedLocations';
import useSaveForm from '../../hooks/useSaveForm';
import useSettings from '../../hooks/useSettings';
import {
  useCreateSavedLocationMutation,
  useUpdateSavedLocationMutation,
} from '../../store/savedLocationEndpoints';

/** Params: `savedLocationId`, or none for a new location. */
export default function SavedLocationEditScreen({ navigation, route }) {
  const id = route.params?.savedLocationId;
  const settings = useSettings();
  const savedLocations = useSavedLocations();
  const { showMessage } = useFeedback();
  const [createSavedLocation] = useCreateSavedLocationMutation();
  const [updateSavedLocation] = useUpdateSavedLocationMutation();
  const [draft] = useState(() =>
    id
      ? createStoredLocationDraft(savedLocations.find(location => location.id === id))
      : createLocationDraft(savedLocations, settings),
  );

  async function saveLocation(values, changes) {
    const mutation = id ? updateSavedLocation({ ...changes, id }) : createSavedLocation(values);
    await mutation.unwrap();
    showMessage(`${values.name} saved`);
    navigation.goBack();
  }

  const form = useSaveForm({
    schema: savedLocationSchema,
    defaultValues: draft,
    onSave: saveLocation,
  });

  return (
    <FormScreen
      title={id ? 'Edit location' : 'Add location'}
      form={form}
      submitButton={{ label: 'Save location' }}
    >
      <TextField name="name" label="Name" autoCapitalize="words" nextField="address" />
      <PositionField />
      <NetworkField />
      <SectionHeader title="What it costs" />
      <TariffFields />
    </FormScreen>
  );
}
