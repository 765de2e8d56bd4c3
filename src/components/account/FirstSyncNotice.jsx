import { useNavigation } from '@react-navigation/native';

import useSyncStatus from '../../hooks/useSyncStatus';
import Notice from '../common/Notice';

/** Tells the home screen's reader that the account's records have not all arrived. */
export default function FirstSyncNotice() {
  const navigation = useNavigation();
  const { description } = useSyncStatus();

  return (
    <Notice
      tone={description.tone === 'info' ? 'info' : 'warning'}
      icon={description.icon}
      title={description.tone === 'info' ? 'Getting your records…' : description.title}
      message="Vehicles, trips and charges from your account may be missing until sync finishes."
      action={{ label: 'Details', onPress: () => navigation.navigate('Account') }}
    />
  );
}
