import { FormProvider } from 'react-hook-form';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '../../utils/errorMessages';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import FooterBar from '../layout/FooterBar';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';
import ScrollContent from '../layout/ScrollContent';

/**
 * The screen of a form from useSaveForm, with its submit button above the keyboard.
 * `submitButton` holds AppButton's props, and `errorMessages` the texts for this form's failures.
 */
export default function FormScreen({
  title,
  form,
  submitButton,
  errorMessages,
  headerActions,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { methods, saveError, submitForm } = form;
  // The field can be scrolled out of view, and only a text input takes the focus.
  const hasInvalidField = Object.keys(methods.formState.errors).length > 0;

  return (
    <FormProvider {...methods}>
      <Screen>
        <ScreenHeader title={title} isForm>
          {headerActions}
        </ScreenHeader>
        {/* The keyboard covers the home bar, so the footer's inset slides behind it. */}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.body}
        >
          <ScrollContent>{children}</ScrollContent>
          <FooterBar>
            {saveError && (
              <Notice tone="error" message={getErrorMessage(saveError, errorMessages)} />
            )}
            {hasInvalidField && (
              <AppText variant="bodySmall" color="error" style={styles.reminder}>
                Check the fields marked in red.
              </AppText>
            )}
            <AppButton
              isLoading={methods.formState.isSubmitting}
              onPress={submitForm}
              {...submitButton}
            />
          </FooterBar>
        </KeyboardAvoidingView>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  reminder: { textAlign: 'center' },
});
