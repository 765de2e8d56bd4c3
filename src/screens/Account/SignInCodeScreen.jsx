import { useDispatch } from 'react-redux';

import CodeField from '../../components/account/CodeField';
import ResendCodeButton from '../../components/account/ResendCodeButton';
import AppText from '../../components/common/AppText';
import Notice from '../../components/common/Notice';
import FormScreen from '../../components/form/FormScreen';
import { CODE_LENGTH, codeSchema } from '../../domain/accountSchemas';
import useSaveForm from '../../hooks/useSaveForm';
import { signIn } from '../../store/accountActions';
import { ACCOUNT_ERROR_MESSAGES } from '../../utils/syncText';

const REFUSED_CODE_ERROR = {
  message: 'That code is wrong or has expired. Check the newest email, or send a new code.',
};

/** Params: `email`, to which a code has just been sent. */
export default function SignInCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const dispatch = useDispatch();

  async function submitCode({ code }) {
    try {
      await dispatch(signIn({ email, code }));
    } catch (error) {
      if (error.code !== 'invalid_code') {
        throw error;
      }
      form.methods.setValue('code', '');
      form.methods.setError('code', REFUSED_CODE_ERROR);
      return;
    }
    // The person can leave while the request is under way.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const form = useSaveForm({ schema: codeSchema, defaultValues: { code: '' }, onSave: submitCode });

  return (
    <FormScreen
      title="Check your email"
      form={form}
      submitButton={{ label: 'Sign in' }}
      errorMessages={ACCOUNT_ERROR_MESSAGES}
    >
      <AppText color="onSurfaceVariant">
        Enter the {CODE_LENGTH}-digit code we sent to{' '}
        <AppText variant="titleSmall">{email}</AppText>
      </AppText>
      <CodeField onComplete={form.submitForm} />
      <ResendCodeButton email={email} onResend={() => form.methods.reset()} />
      <Notice
        icon="email-outline"
        message="The code works for 10 minutes. If it hasn’t arrived, look in your spam folder, or go back and check the address."
      />
    </FormScreen>
  );
}
