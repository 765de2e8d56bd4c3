import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import useFeedback from './useFeedback';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

function pickChanges(initialValues, values) {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
  );
  return Object.fromEntries(changedEntries);
}

/**
 * Runs a form whose values are stored values (numbers, miles, epoch milliseconds, null for empty).
 * Pass the result to FormScreen.
 *
 * `onSave(values, changes)` writes and then navigates; a rejection shows above the Save button and
 * keeps the input. An edit writes only `changes`, so it cannot undo what sync wrote meanwhile.
 */
export default function useSaveForm({ schema, defaultValues, onSave }) {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const methods = useForm({ defaultValues, resolver: yupResolver(schema) });
  const [saveError, setSaveError] = useState(null);
  const isSaving = useRef(false);
  const isLeaving = useRef(false);

  usePreventRemove(methods.formState.isDirty, async ({ data }) => {
    Keyboard.dismiss();
    if (
      isSaving.current ||
      isLeaving.current ||
      (await requestConfirmation(DISCARD_CONFIRMATION))
    ) {
      navigation.dispatch(data.action);
    }
  });

  async function saveValues(values) {
    Keyboard.dismiss();
    try {
      await onSave(values, pickChanges(methods.formState.defaultValues, values));
    } catch (error) {
      setSaveError(error);
    }
  }

  async function submitForm() {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    setSaveError(null);
    try {
      await methods.handleSubmit(saveValues)();
    } finally {
      isSaving.current = false;
    }
  }

  /** Leaves without asking about changes, as after deleting the record. */
  function closeForm() {
    isLeaving.current = true;
    navigation.goBack();
  }

  return { methods, saveError, submitForm, closeForm };
}
