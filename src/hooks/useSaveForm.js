import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';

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

function announceFirstError(errors) {
  AccessibilityInfo.announceForAccessibility(Object.values(errors)[0].message);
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
  const deferredAction = useRef(null);
  const { isDirty, isSubmitting } = methods.formState;

  // Leaving waits for a running save, and the last action wins. The person's Back therefore cannot
  // lose the input to a failure, or leave a second screen when `onSave` navigates too.
  usePreventRemove(isDirty || isSubmitting, async ({ data }) => {
    Keyboard.dismiss();
    if (isSaving.current) {
      deferredAction.current = data.action;
    } else if (isLeaving.current || (await requestConfirmation(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  async function saveValues(values) {
    Keyboard.dismiss();
    try {
      await onSave(values, pickChanges(methods.formState.defaultValues, values));
      if (deferredAction.current && navigation.isFocused()) {
        navigation.dispatch(deferredAction.current);
      }
    } catch (error) {
      setSaveError(error);
    }
  }

  async function submitForm() {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    deferredAction.current = null;
    setSaveError(null);
    try {
      await methods.handleSubmit(saveValues, announceFirstError)();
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
