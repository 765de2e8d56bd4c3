import { useNavigation } from '@react-navigation/native';

import { hasPosition } from '../../domain/geography';
import useFeedback from '../../hooks/useFeedback';
import useFormatter from '../../hooks/useFormatter';
import useNetworks from '../../hooks/useNetworks';
import { useDeleteSavedLocationMutation } from '../../store/savedLocationEndpoints';
import { describeTariff } from '../../utils/tariffText';
import NetworkTile from '../charging/NetworkTile';
import Badge from '../common/Badge';
import ListRow from '../common/ListRow';
import OverflowMenu from '../common/OverflowMenu';

export default function SavedLocationRow({ location }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { getNetwork } = useNetworks();
  const { requestConfirmation, runAction, showMessage } = useFeedback();
  const [deleteSavedLocation] = useDeleteSavedLocationMutation();
  const { id, name, networkId } = location;
  const editLocation = () => navigation.navigate('SavedLocationEdit', { savedLocationId: id });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this location?',
      message: `Charges you already logged at ${name} keep their name and cost.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSavedLocation(id).unwrap();
      showMessage(`${name} deleted`);
    }
  }

  const menuItems = [
    { label: 'Edit', icon: 'pencil-outline', onPress: editLocation },
    {
      label: 'Delete',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => runAction(confirmDeletion),
    },
  ];

  return (
    <ListRow
      leading={<NetworkTile networkId={networkId} name={getNetwork(networkId).name} />}
      title={name}
      badge={!hasPosition(location) && <Badge label="No position" tone="warning" />}
      subtitle={describeTariff(location, formatter)}
      action={<OverflowMenu title={name} items={menuItems} />}
      onPress={editLocation}
    />
  );
}
