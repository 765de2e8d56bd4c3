import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { findFastestConnector } from '../../domain/chargerPower';
import useFormatter from '../../hooks/useFormatter';
import { getPowerTone } from '../../utils/mapPins';
import { describeConnector } from '../../utils/stationText';
import { joinDetails } from '../../utils/text';
import Badge from '../common/Badge';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

/** Opens a new charging stop at `station`. `value` and `detail` say where it is. */
export default function StationCard({ station, value, detail }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const connectorLabels = station.connectors.map(entry => describeConnector(entry, formatter));

  return (
    <ListRow
      leading={
        <IconTile icon="ev-station" tone={getPowerTone(findFastestConnector(station)?.kw)} />
      }
      title={station.name}
      subtitle={joinDetails(station.operatorName, station.address?.split(',')[0])}
      value={value}
      detail={detail}
      onPress={() => navigation.navigate('StopEdit', { prefill: { station } })}
    >
      <View style={styles.connectors}>
        {[...new Set(connectorLabels)].map(label => (
          <Badge key={label} label={label} />
        ))}
        {connectorLabels.length === 0 && <Badge label="Plugs unknown" tone="warning" />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  connectors: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
