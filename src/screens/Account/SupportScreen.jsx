import { useSelector } from 'react-redux';

import EmailField from '../../components/account/EmailField';
import AppText from '../../components/common/AppText';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import { supportSchema } from '../../domain/accountSchemas';
import useFeedback from '../../hooks/useFeedback';
import useSaveForm from '../../hooks/useSaveForm';
import { useSendSupportMessageMutation } from '../../store/accountEndpoints';
import { selectAccountState } from '../../store/accountSlice';
import { ACCOUNT_ERROR_MESSAGES } from '../../utils/syncText';

export default function SupportScreen({ navigation }) {
  const { account } = useSelector(selectAccountState);
  const { showMessage } = useFeedback();
  const [sendSupportMessage] = useSendSupportMessageMutation();
  const form = useSaveForm({
    schema: supportSchema,
    defaultValues: { email: account?.email ?? null, message: null },
    onSave: async values => {
      await sendSupportMessage(values).unwrap();
      showMessage('Message sent. We’ll reply by email.');
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title="Contact support"
      form={form}
      submitButton={{ label: 'Send message', icon: 'send-outline' }}
      errorMessages={ACCOUNT_ERROR_MESSAGES}
    >
      <AppText color="onSurfaceVariant">
        Have a question, or found something wrong? Tell us what you did and what you expected.
      </AppText>
      <EmailField hint="We’ll reply to this address." nextField="message" />
      <TextField
        name="message"
        label="Message"
        hint="None of your records are sent with it."
        multiline
        rows={7}
      />
    </FormScreen>
  );
}
