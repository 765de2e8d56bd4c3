import { useNavigation } from '@react-navigation/native';

import useFormatter from '../../hooks/useFormatter';
import useVehicles from '../../hooks/useVehicles';
import { describeStopCost, describeStopEnergy } from '../../utils/stopText';
import NetworkTile from '../charging/NetworkTile';
import ListRow from '../common/ListRow';

export default function HomeChargeRow({ stop }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { getVehicle } = useVehicles();

  return (
    <ListRow
      leading={<NetworkTile networkId={stop.networkId} name={stop.networkName} />}
      title={getVehicle(stop.vehicleId).name}
      subtitle={formatter.formatDateTime(stop.startAt)}
      value={describeStopCost(stop, formatter)}
      detail={describeStopEnergy(stop, formatter)}
      onPress={() => navigation.navigate('StopEdit', { stopId: stop.id })}
    />
  );
}
