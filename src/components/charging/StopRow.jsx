import { useNavigation } from '@react-navigation/native';

import NetworkTile from './NetworkTile';
import { calculateStopMetrics } from '../../domain/stopMetrics';
import useFormatter from '../../hooks/useFormatter';
import { describeStopCost, describeStopEnergy } from '../../utils/stopText';
import { joinDetails } from '../../utils/text';
import BatteryBar from '../common/BatteryBar';
import ListRow from '../common/ListRow';

export default function StopRow({ stop }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { durationMs, averageKw } = calculateStopMetrics(stop);

  return (
    <ListRow
      leading={<NetworkTile networkId={stop.networkId} name={stop.networkName} />}
      title={stop.stationName ?? stop.networkName}
      subtitle={joinDetails(
        formatter.formatDate(stop.startAt),
        durationMs && formatter.formatDuration(durationMs),
        averageKw && formatter.formatPower(averageKw),
      )}
      value={describeStopCost(stop, formatter)}
      detail={describeStopEnergy(stop, formatter)}
      onPress={() => navigation.navigate('StopEdit', { stopId: stop.id })}
    >
      <BatteryBar startPct={stop.startPct} endPct={stop.endPct} />
    </ListRow>
  );
}
