import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import EmailField from './EmailField';
import { CODE_LENGTH, emailSchema } from '../../domain/accountSchemas';
import useSaveForm from '../../hooks/useSaveForm';
import { useRequestCodeMutation } from '../../store/accountEndpoints';
import { selectAccountState } from '../../store/accountSlice';
import { ACCOUNT_ERROR_MESSAGES } from '../../utils/syncText';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Notice from '../common/Notice';
import RowContent from '../common/RowContent';
import FormScreen from '../form/FormScreen';
import RoadIllustration from '../illustrations/RoadIllustration';

const BENEFITS = [
  {
    icon: 'cellphone-link',
    title: 'One log on every phone',
    subtitle: 'Share it with your household or fleet.',
  },
  {
    icon: 'shield-check-outline',
    title: 'Safe if you lose a phone',
    subtitle: 'Sign in on the new one to get it all back.',
  },
  {
    icon: 'cloud-off-outline',
    title: 'Still works offline',
    subtitle: 'Changes sync when you have signal.',
  },
];

export default function SignInForm() {
  const navigation = useNavigation();
  const { isSessionExpired, ownerEmail } = useSelector(selectAccountState);
  const [requestCode] = useRequestCodeMutation();
  const form = useSaveForm({
    schema: emailSchema,
    defaultValues: { email: isSessionExpired ? ownerEmail : null },
    onSave: async ({ email }) => {
      await requestCode(email).unwrap();
      form.methods.reset({ email });
      navigation.navigate('SignInCode', { email });
    },
  });

  return (
    <FormScreen
      title="Sign in to sync"
      form={form}
      submitButton={{ label: 'Email me a code' }}
      errorMessages={ACCOUNT_ERROR_MESSAGES}
    >
      {isSessionExpired ? (
        <Notice
          tone="warning"
          title="This phone was signed out"
          message="Your records are safe here. Sign in again to keep syncing."
        />
      ) : (
        <View style={styles.illustration}>
          <RoadIllustration icon="cloud-sync-outline" />
        </View>
      )}
      <AppText color="onSurfaceVariant">
        No password needed. We’ll email you a {CODE_LENGTH}-digit code, and create your account if
        you’re new.
      </AppText>
      <EmailField returnKeyType="send" onSubmitEditing={form.submitForm} />
      <Card style={styles.benefits}>
        {BENEFITS.map(({ icon, ...textProps }) => (
          <RowContent key={icon} leading={<IconTile icon={icon} size={40} />} {...textProps} />
        ))}
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { width: '100%', maxWidth: 260, alignSelf: 'center', marginBottom: 8 },
  benefits: { marginTop: 10, gap: 14 },
});
