import { useFormContext, useWatch } from 'react-hook-form';

import { findVinProblem, hasValidCheckDigit, normalizeVin } from '../../domain/vin';
import useFeedback from '../../hooks/useFeedback';
import { useLazyDecodeVinQuery } from '../../store/lookupEndpoints';
import { getErrorMessage } from '../../utils/errorMessages';
import { describeModel } from '../../utils/vehicleText';
import AppButton from '../common/AppButton';
import Notice from '../common/Notice';
import TextField from '../form/TextField';

const DECODE_MESSAGES = {
  vin_not_found: 'This VIN isn’t in our list. Type the make, model and year instead.',
  default: 'Couldn’t decode the VIN. Type the make, model and year instead.',
};

export default function VinField() {
  const { clearErrors, setError, setValue } = useFormContext();
  const { showMessage } = useFeedback();
  const [decodeVin, decodeQuery] = useLazyDecodeVinQuery();
  const vin = normalizeVin(useWatch({ name: 'vin' }) ?? '');
  const problem = findVinProblem(vin);
  const decodeError = decodeQuery.originalArgs === vin && decodeQuery.isError && decodeQuery.error;

  async function fillFromVin() {
    if (problem) {
      setError('vin', { message: problem }, { shouldFocus: true });
      return;
    }
    const { data: decodedVehicle, isSuccess } = await decodeVin(vin, true);
    if (isSuccess) {
      for (const name of ['make', 'model', 'year'].filter(key => decodedVehicle[key] !== null)) {
        setValue(name, decodedVehicle[name], { shouldDirty: true, shouldValidate: true });
      }
      showMessage(`Found ${describeModel(decodedVehicle)}`);
    }
  }

  return (
    <>
      <TextField
        name="vin"
        label="VIN (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="make"
        onEdit={() => clearErrors('vin')}
      />
      {!problem && !hasValidCheckDigit(vin) && (
        <Notice
          tone="warning"
          message="The check digit doesn’t match, so look for a typo. Some European VINs have none, and you can still save."
        />
      )}
      <AppButton
        label="Decode VIN"
        icon="auto-fix"
        tone="info"
        isLoading={decodeQuery.isFetching}
        onPress={fillFromVin}
      />
      {decodeError && (
        <Notice
          tone="warning"
          message={getErrorMessage(decodeError, DECODE_MESSAGES)}
          action={decodeError.code !== 'vin_not_found' && { label: 'Retry', onPress: fillFromVin }}
        />
      )}
    </>
  );
}
