import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import IconTile from '../common/IconTile';
import RowContent from '../common/RowContent';

export const MAP_UNAVAILABLE_HEIGHT = 88;

export default function MapUnavailable({ padding }) {
  return (
    <View style={[styles.area, { marginTop: padding.top, marginBottom: padding.bottom }]}>
      <RowContent
        leading={<IconTile icon="map-marker-off-outline" />}
        title="Map unavailable"
        subtitle="This version of Wattmile has no map. The lists still work."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.screen },
});
