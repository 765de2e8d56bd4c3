import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useFormatter from '../../hooks/useFormatter';
import { describeImportError } from '../../utils/importText';
import JobFooter from '../export/JobFooter';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';

/** The frame of each step. `footerProps` go to the JobFooter that holds the `actions`. */
export default function ImportStep({ title, actions, children, ...footerProps }) {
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
        <JobFooter {...footerProps} describeError={error => describeImportError(error, formatter)}>
          {actions}
        </JobFooter>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
