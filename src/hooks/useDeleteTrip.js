import { useNavigation } from '@react-navigation/native';

import useFeedback from './useFeedback';
import { useDeleteTripMutation, useUndeleteTripMutation } from '../store/tripEndpoints';

/** Returns a function that asks, deletes `trip`, leaves its screen and offers Undo. */
export default function useDeleteTrip(trip) {
  const navigation = useNavigation();
  const { requestConfirmation, runAction, showMessage } = useFeedback();
  const [deleteTrip] = useDeleteTripMutation();
  const [undeleteTrip] = useUndeleteTripMutation();
  const isActive = trip.status === 'active';
  const verb = isActive ? 'Discard' : 'Delete';

  return () =>
    runAction(async () => {
      const isConfirmed = await requestConfirmation({
        title: `${verb} this trip?`,
        message:
          trip.stopCount > 0
            ? 'Its charging stops stay in your charging log.'
            : 'It will no longer count in your totals.',
        confirmLabel: verb,
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteTrip(trip.id).unwrap();
        navigation.goBack();
        showMessage(isActive ? 'Trip discarded' : 'Trip deleted', {
          label: 'Undo',
          onPress: () => runAction(() => undeleteTrip(trip.id).unwrap()),
        });
      }
    });
}
