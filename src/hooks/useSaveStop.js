import { useNavigation } from '@react-navigation/native';

import useFeedback from './useFeedback';
import useFormatter from './useFormatter';
import { findOdometerWarning } from '../domain/stopRules';
import { useSetOffPeakChoiceMutation } from '../store/savedLocationEndpoints';
import { useCreateStopMutation, useUpdateStopMutation } from '../store/stopEndpoints';
import { useLazyGetLatestReadingsQuery } from '../store/vehicleEndpoints';
import { describeOdometerWarning, describeSavedStop } from '../utils/stopText';

const ODOMETER_CHECK_INPUTS = ['odometer', 'startAt', 'vehicleId'];

/** Returns the `onSave` of a stop's form. An unusual odometer reading is confirmed first. */
export default function useSaveStop() {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { requestConfirmation, showMessage } = useFeedback();
  const [getLatestReadings] = useLazyGetLatestReadingsQuery();
  const [createStop] = useCreateStopMutation();
  const [updateStop] = useUpdateStopMutation();
  const [setOffPeakChoice] = useSetOffPeakChoiceMutation();

  /** Returns the text of the warning, or null. */
  async function checkOdometer({ id, vehicleId, startAt, odometer }) {
    if (odometer === null) {
      return null;
    }
    const previous = await getLatestReadings({
      vehicleId,
      at: startAt,
      excludedStopId: id,
    }).unwrap();
    const warning = findOdometerWarning(odometer, previous.odometer);
    return warning && describeOdometerWarning(warning, odometer, previous.odometer, formatter);
  }

  return async (stop, changes) => {
    const addedValues = {};
    if (ODOMETER_CHECK_INPUTS.some(name => name in changes)) {
      const message = await checkOdometer(stop);
      const dialog = { title: 'Check the odometer', confirmLabel: 'Save anyway', message };
      if (message && !(await requestConfirmation({ ...dialog, cancelLabel: 'Keep editing' }))) {
        return;
      }
      addedValues.highMileageConfirmed = message !== null;
    }
    // A stop of a deleted trip keeps that trip's id for Undo, which another vehicle's must not.
    if ('vehicleId' in changes) {
      addedValues.tripId = stop.tripId;
    }
    const { id, savedLocationId, isOffPeak } = stop;
    if (savedLocationId !== null && isOffPeak !== null) {
      await setOffPeakChoice({ savedLocationId, isOffPeak }).unwrap();
    }
    await (
      id ? updateStop({ ...changes, ...addedValues, id }) : createStop({ ...stop, ...addedValues })
    ).unwrap();
    showMessage(describeSavedStop(stop, formatter));
    navigation.goBack();
  };
}
