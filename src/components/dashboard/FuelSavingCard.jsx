import { useNavigation } from '@react-navigation/native';

import { calculateFuelSaving, getFuelUnits } from '../../domain/fuel';
import useFormatter from '../../hooks/useFormatter';
import useSettings from '../../hooks/useSettings';
import ChartCard from '../charts/ChartCard';
import FigureLine from '../charts/FigureLine';
import MeterBar from '../charts/MeterBar';
import Figure from '../common/Figure';
import IconAction from '../common/IconAction';
import LinkRow from '../common/LinkRow';
import SecondaryText from '../common/SecondaryText';

/** `completeCosts` holds the `distance` and `cost` of the trips whose whole cost is known. */
export default function FuelSavingCard({ completeCosts }) {
  const navigation = useNavigation();
  const settings = useSettings();
  const { currency, formatDistance, formatMoney, formatNumber, formatRate } = useFormatter();
  const openForm = () => navigation.navigate('FuelComparison');

  if (settings.fuelPricePerLiter === null || settings.fuelLitersPerMile === null) {
    return (
      <LinkRow
        icon="gas-station-outline"
        title="Compare with gasoline"
        subtitle="Enter a fuel price to see what you save"
        onPress={openForm}
      />
    );
  }

  const { distance, cost } = completeCosts;
  const { fuelCost, saving } = calculateFuelSaving(completeCosts, settings);
  const units = getFuelUnits(settings);
  const price = formatRate(settings.fuelPricePerLiter * units.litersPerVolumeUnit);
  const consumption = formatNumber(units.fromLitersPerMile(settings.fuelLitersPerMile), 1);
  const largestCost = Math.max(cost, fuelCost);

  return (
    <ChartCard
      title="Against gasoline"
      control={<IconAction icon="pencil-outline" label="Edit fuel price" onPress={openForm} />}
    >
      {distance > 0 ? (
        <>
          <Figure
            value={formatMoney(Math.abs(saving))}
            unit={`${saving < 0 ? 'more' : 'saved'} over ${formatDistance(distance)}`}
            color={saving < 0 ? 'onWarningContainer' : 'onSuccessContainer'}
          />
          <FigureLine
            title="Electricity"
            subtitle="What these trips cost"
            value={formatMoney(cost)}
          >
            <MeterBar fraction={cost / largestCost} colorIndex={1} />
          </FigureLine>
          <FigureLine
            title="Gasoline"
            subtitle={`${price}/${units.volumeUnit} at ${consumption} ${units.consumptionUnit}`}
            value={formatMoney(fuelCost)}
          >
            <MeterBar fraction={fuelCost / largestCost} colorIndex={2} />
          </FigureLine>
        </>
      ) : (
        <SecondaryText>{`Savings show once a trip has its whole cost in ${currency}.`}</SecondaryText>
      )}
    </ChartCard>
  );
}
