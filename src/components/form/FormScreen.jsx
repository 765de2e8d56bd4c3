import { FormProvider } from 'react-hook-form';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '../../utils/errorMessages';
import AppButton from '../common/AppButton';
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
});
