import { useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import TextButton from '../common/TextButton';

/** Folds rare fields. It opens by itself when one of `fieldNames` has an error. */
export default function MoreDetails({ fieldNames = [], isInitiallyOpen = false, children }) {
  const { control } = useFormContext();
  const { errors } = useFormState({ control });
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);

  if (!isOpen && fieldNames.some(name => errors[name])) {
    setIsOpen(true);
  }

  return (
    <>
      <TextButton
        label="More details"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        style={styles.toggle}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start' },
});
