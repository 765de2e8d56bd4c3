import { useNavigation } from '@react-navigation/native';

import useFeedback from './useFeedback';
import {
  useDeleteVehicleMutation,
  useSetDefaultVehicleMutation,
  useSetVehicleArchivedMutation,
} from '../store/vehicleEndpoints';

/** Returns the OverflowMenu items for `vehicle`. */
export default function useVehicleActions(vehicle) {
  const navigation = useNavigation();
  const { requestConfirmation, runAction, showMessage } = useFeedback();
  const [setDefaultVehicle] = useSetDefaultVehicleMutation();
  const [setVehicleArchived] = useSetVehicleArchivedMutation();
  const [deleteVehicle] = useDeleteVehicleMutation();
  const { id, name, archived } = vehicle;

  async function makeDefault() {
    await setDefaultVehicle(id).unwrap();
    showMessage(`${name} is now your default`);
  }

  async function toggleArchived() {
    await setVehicleArchived({ id, archived: !archived }).unwrap();
    showMessage(archived ? `${name} is back in use` : `${name} archived`);
  }

  async function offerArchiving() {
    const isConfirmed = await requestConfirmation({
      title: 'Archive it instead?',
      message: `${name} has trips or charges, so it can’t be deleted. Archiving hides it and keeps its history.`,
      confirmLabel: 'Archive',
    });
    if (isConfirmed) {
      await toggleArchived();
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this vehicle?',
      message: `${name} has no trips or charges. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteVehicle(id).unwrap();
      showMessage(`${name} deleted`);
    }
  }

  const hasRecords = vehicle.lastUsedAt !== null;
  return [
    {
      label: 'Edit',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('VehicleEdit', { vehicleId: id }),
    },
    !archived &&
      !vehicle.isDefault && {
        label: 'Set as default',
        icon: 'star-outline',
        onPress: () => runAction(makeDefault),
      },
    {
      label: archived ? 'Unarchive' : 'Archive',
      icon: archived ? 'archive-arrow-up-outline' : 'archive-outline',
      onPress: () => runAction(toggleArchived),
    },
    !(archived && hasRecords) && {
      label: 'Delete',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => runAction(hasRecords ? offerArchiving : confirmDeletion),
    },
  ];
}
