import { useNavigation } from '@react-navigation/native';

import { calculateRange } from '../../domain/seasons';
import useFormatter from '../../hooks/useFormatter';
import useVehicleActions from '../../hooks/useVehicleActions';
import { joinDetails } from '../../utils/text';
import { describeModel } from '../../utils/vehicleText';
import FigureRow from '../common/FigureRow';
import IconAction from '../common/IconAction';
import OverflowMenu from '../common/OverflowMenu';
import SecondaryText from '../common/SecondaryText';
import Hero from '../layout/Hero';
import HeroCard from '../layout/HeroCard';
import ScreenHeader from '../layout/ScreenHeader';

/** `statistics` is undefined while it loads. */
export default function VehicleHero({ vehicle, statistics }) {
  const navigation = useNavigation();
  const { formatNumber, getDistanceFigure, getRoundDistanceFigure } = useFormatter();
  const menuItems = useVehicleActions(vehicle);
  const range = calculateRange(statistics?.tripTotals.efficiency ?? null, vehicle.batteryKwh);
  const details = joinDetails(
    describeModel(vehicle),
    vehicle.isDefault && 'Default vehicle',
    vehicle.archived && 'Archived',
  );

  return (
    <Hero
      header={
        <ScreenHeader title={vehicle.name} color="onHeader">
          <IconAction
            icon="pencil-outline"
            label="Edit vehicle"
            color="onHeader"
            onPress={() => navigation.navigate('VehicleEdit', { vehicleId: vehicle.id })}
          />
          <OverflowMenu title={vehicle.name} items={menuItems} color="onHeader" />
        </ScreenHeader>
      }
    >
      <HeroCard>
        {details !== '' && <SecondaryText color="onHeaderVariant">{details}</SecondaryText>}
        <FigureRow
          isOnHeader
          figures={[
            { label: 'Odometer', ...getDistanceFigure(statistics?.odometer) },
            { label: 'Real range', ...getRoundDistanceFigure(range) },
            { label: 'Battery', value: formatNumber(vehicle.batteryKwh, 1), unit: 'kWh' },
          ]}
        />
      </HeroCard>
    </Hero>
  );
}
