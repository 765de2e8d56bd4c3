import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import ListRow from '../../components/common/ListRow';
import LocationDeniedNotice from '../../components/common/LocationDeniedNotice';
import Notice from '../../components/common/Notice';
import SearchField from '../../components/common/SearchField';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import AddressResults from '../../components/map/AddressResults';
import { SPACING } from '../../config/theme';
import { hasPosition } from '../../domain/geography';
import useCurrentLocation from '../../hooks/useCurrentLocation';
import useSavedLocations from '../../hooks/useSavedLocations';
import { getErrorMessage } from '../../utils/errorMessages';

/**
 * Params: `title`; `returnRoute` and its `paramName`, which receives `{ name, lat, lng }`; and
 * optionally `near`, a position around which places rank higher.
 */
export default function LocationSearchScreen({ navigation, route }) {
  const { title, returnRoute, paramName, near } = route.params;
  const [text, setText] = useState('');
  const { findLocation, isDenied, isLocating, error } = useCurrentLocation();
  const searchText = text.trim();
  const savedLocations = useSavedLocations().filter(
    site => hasPosition(site) && site.name.toLowerCase().includes(searchText.toLowerCase()),
  );

  function selectLocation(location) {
    navigation.popTo(returnRoute, { [paramName]: location }, { merge: true });
  }

  async function selectCurrentLocation() {
    const location = await findLocation();
    // A fix can take seconds, in which the person may have chosen another place or left.
    if (location && navigation.isFocused()) {
      selectLocation(location);
    }
  }

  return (
    <Screen>
      <ScreenHeader title={title} />
      <View style={styles.search}>
        <SearchField label="Town or address" value={text} autoFocus onChangeText={setText} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollContent>
          {!searchText && isDenied && <LocationDeniedNotice />}
          {!searchText && !isDenied && (
            <ListRow
              icon="crosshairs-gps"
              title={isLocating ? 'Finding your position…' : 'Current location'}
              onPress={selectCurrentLocation}
            />
          )}
          {!searchText && error && <Notice tone="warning" message={getErrorMessage(error)} />}
          {savedLocations.map(({ id, name, address, lat, lng }) => (
            <ListRow
              key={id}
              icon="star-outline"
              title={name}
              subtitle={address}
              onPress={() => selectLocation({ name, lat, lng })}
            />
          ))}
          <AddressResults searchText={searchText} near={near} onSelect={selectLocation} />
        </ScrollContent>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingBottom: 4 },
  body: { flex: 1 },
});
