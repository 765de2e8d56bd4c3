import { useNavigation } from '@react-navigation/native';

import NetworkTile from './NetworkTile';
import useFeedback from '../../hooks/useFeedback';
import { useDeleteNetworkMutation } from '../../store/networkEndpoints';
import LinkRow from '../common/LinkRow';
import ListRow from '../common/ListRow';
import OverflowMenu from '../common/OverflowMenu';

/** Opens the network's charges. A custom network can also be renamed and deleted. */
export default function NetworkRow({ network: { id, name, builtIn } }) {
  const navigation = useNavigation();
  const { requestConfirmation, runAction, showMessage } = useFeedback();
  const [deleteNetwork] = useDeleteNetworkMutation();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this network?',
      message: `Charges you already logged at ${name} keep its name.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteNetwork(id).unwrap();
      showMessage(`${name} deleted`);
    }
  }

  const rowProps = {
    title: name,
    leading: <NetworkTile networkId={id} name={name} size={36} />,
    onPress: () => navigation.navigate('NetworkStops', { networkId: id }),
  };
  const menuItems = [
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('NetworkEdit', { networkId: id }),
    },
    {
      label: 'Delete',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => runAction(confirmDeletion),
    },
  ];

  return builtIn ? (
    <LinkRow {...rowProps} />
  ) : (
    <ListRow {...rowProps} action={<OverflowMenu title={name} items={menuItems} />} />
  );
}
