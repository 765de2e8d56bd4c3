import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useFormatter from '../../hooks/useFormatter';
import { describeImportError } from '../../utils/importText';
import JobFooter from '../export/JobFooter';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';

/** The frame of each step. The progress or failure of `job` shows where the `actions` are. */
export default function ImportStep({ title, job, isCancelable, actions, children }) {
  const insets = useSafeAreaInsets();
  const formatter = useFormatter();

  return (
    <Screen>
      <ScreenHeader title={title} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.body}
      >
        {children}
        <JobFooter
          job={job}
          isCancelable={isCancelable}
          describeError={error => describeImportError(error, formatter)}
        >
          {actions}
        </JobFooter>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
