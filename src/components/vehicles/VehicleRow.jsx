import { useNavigation } from '@react-navigation/native';

import useFormatter from '../../hooks/useFormatter';
import useVehicleActions from '../../hooks/useVehicleActions';
import { joinDetails } from '../../utils/text';
import { describeModel } from '../../utils/vehicleText';
import Badge from '../common/Badge';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import OverflowMenu from '../common/OverflowMenu';

export default function VehicleRow({ vehicle }) {
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const menuItems = useVehicleActions(vehicle);

  return (
    <ListRow
      leading={
        <IconTile
          icon={vehicle.archived ? 'archive-outline' : 'car-electric'}
          tone={vehicle.isDefault ? 'success' : 'info'}
        />
      }
      title={vehicle.name}
      badge={
        (vehicle.isDefault && <Badge label="Default" tone="success" />) ||
        (vehicle.archived && <Badge label="Archived" />)
      }
      subtitle={joinDetails(describeModel(vehicle), `${formatNumber(vehicle.batteryKwh, 1)} kWh`)}
      action={<OverflowMenu title={vehicle.name} items={menuItems} />}
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
    />
  );
}
