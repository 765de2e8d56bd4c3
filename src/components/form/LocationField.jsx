import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import TextField from './TextField';
import { TOUCH_TARGET_SIZE } from '../../config/theme';
import useLocationField from '../../hooks/useLocationField';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatPosition, joinDetails } from '../../utils/text';
import IconAction from '../common/IconAction';
import LocationDeniedNotice from '../common/LocationDeniedNotice';

const DEFAULT_NAMES = { address: 'address', lat: 'lat', lng: 'lng' };

const ADDRESS_MESSAGES = {
  address_not_found: 'No address is known here',
  default: 'Needs connection; the address fills in later',
};

function getHint({ position, address, positionError, addressError }) {
  if (positionError) {
    return getErrorMessage(positionError);
  }
  if (!position) {
    return undefined;
  }
  const addressStatus =
    !address && addressError && (ADDRESS_MESSAGES[addressError.code] ?? ADDRESS_MESSAGES.default);
  return joinDetails(formatPosition(position), addressStatus);
}

/**
 * An address with its position, from GPS or typed. `onLocate({ position, savedLocation })` runs
 * after each GPS fix. The permission banner shows unless another field on the screen has it.
 * `emptyHint` shows while there is no position.
 */
export default function LocationField({
  label,
  names = DEFAULT_NAMES,
  shouldLocateOnOpen = false,
  shouldUseSavedName = true,
  hasDeniedNotice = true,
  emptyHint,
  nextField,
  onLocate,
}) {
  const { colors } = useTheme();
  const location = useLocationField({ names, shouldLocateOnOpen, shouldUseSavedName, onLocate });

  function renderAction() {
    if (location.isLocating) {
      return (
        <View style={styles.spinner}>
          <ActivityIndicator accessibilityLabel="Finding your position" color={colors.primary} />
        </View>
      );
    }
    if (location.position) {
      return (
        <IconAction
          icon="map-marker-remove-outline"
          label={`Remove the GPS position from ${label}`}
          color="onSurfaceVariant"
          onPress={location.removePosition}
        />
      );
    }
    return (
      !location.isDenied && (
        <IconAction
          icon="crosshairs-gps"
          label={`Use GPS for ${label}`}
          color="primary"
          onPress={location.locateDevice}
        />
      )
    );
  }

  return (
    <>
      <TextField
        name={names.address}
        label={label}
        placeholder={location.position ? 'GPS position saved' : 'Address or name'}
        hint={getHint(location) ?? emptyHint}
        trailing={renderAction()}
        nextField={nextField}
        onEdit={location.recordTyping}
      />
      {location.isDenied && hasDeniedNotice && <LocationDeniedNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: TOUCH_TARGET_SIZE, alignItems: 'center' },
});
