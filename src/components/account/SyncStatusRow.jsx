import { useNavigation } from '@react-navigation/native';

import useSyncStatus from '../../hooks/useSyncStatus';
import IconTile from '../common/IconTile';
import LinkRow from '../common/LinkRow';

export default function SyncStatusRow() {
  const navigation = useNavigation();
  const { icon, tone, title, message } = useSyncStatus().description;

  return (
    <LinkRow
      leading={<IconTile icon={icon} tone={tone} size={40} />}
      title={title}
      subtitle={message}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
