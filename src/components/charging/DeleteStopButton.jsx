import useFeedback from '../../hooks/useFeedback';
import { useDeleteStopMutation, useUndeleteStopMutation } from '../../store/stopEndpoints';
import TextButton from '../common/TextButton';

export default function DeleteStopButton({ stopId, onDeleted }) {
  const { requestConfirmation, runAction, showMessage } = useFeedback();
  const [deleteStop] = useDeleteStopMutation();
  const [undeleteStop] = useUndeleteStopMutation();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this stop?',
      message: 'Its energy and cost will no longer count in your totals.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteStop(stopId).unwrap();
      onDeleted();
      showMessage('Stop deleted', {
        label: 'Undo',
        onPress: () => runAction(() => undeleteStop(stopId).unwrap()),
      });
    }
  }

  return (
    <TextButton
      label="Delete stop"
      icon="delete-outline"
      color="error"
      onPress={() => runAction(confirmDeletion)}
    />
  );
}
