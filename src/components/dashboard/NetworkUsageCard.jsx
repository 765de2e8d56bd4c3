import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import ExpandableList from './ExpandableList';
import { sumBy } from '../../domain/arithmetic';
import useFormatter from '../../hooks/useFormatter';
import useNetworks from '../../hooks/useNetworks';
import { joinDetails } from '../../utils/text';
import NetworkTile from '../charging/NetworkTile';
import ChartCard from '../charts/ChartCard';
import FigureLine from '../charts/FigureLine';
import ShareDonut from '../charts/ShareDonut';
import SelectChip from '../common/SelectChip';

const NAMED_SLICE_COUNT = 4;

const MEASURE_OPTIONS = [
  { value: 'kwh', label: 'kWh' },
  { value: 'stopCount', label: 'Sessions' },
];

/** `vehicleId` and `period` carry over to the list of a network's stops. */
export default function NetworkUsageCard({ stops: { totals, networks }, vehicleId, period }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { getNetwork } = useNetworks();
  const [measure, setMeasure] = useState('kwh');
  const rankedNetworks = networks
    .map(network => ({ ...network, name: getNetwork(network.networkId).name }))
    .sort((first, second) => second[measure] - first[measure]);

  function listSlices() {
    const slices = rankedNetworks.map((network, index) => ({
      key: network.networkId,
      label: network.name,
      share: network[measure] / totals[measure],
      color: colors.chartSeries[index],
    }));
    if (slices.length <= colors.chartSeries.length) {
      return slices;
    }
    const otherSlices = slices.slice(NAMED_SLICE_COUNT);
    return slices.slice(0, NAMED_SLICE_COUNT).concat({
      key: 'others',
      label: formatter.formatCount(otherSlices.length, 'other'),
      share: sumBy(otherSlices, slice => slice.share),
      color: colors.outline,
    });
  }

  function renderNetwork({ networkId, name, stopCount, kwh, pricesPerKwh, averageKw }) {
    const prices = pricesPerKwh.map(
      ({ amount, currency }) => `${formatter.formatRate(amount, currency)}/kWh`,
    );
    return (
      <FigureLine
        key={networkId}
        leading={<NetworkTile networkId={networkId} name={name} size={36} />}
        title={name}
        subtitle={joinDetails(
          formatter.formatCount(stopCount, 'session'),
          averageKw !== null && formatter.formatPower(averageKw),
        )}
        value={formatter.formatEnergy(kwh)}
        detail={prices.join('\n')}
        onPress={() => navigation.navigate('NetworkStops', { networkId, vehicleId, period })}
      />
    );
  }

  const sessionFigure = {
    value: formatter.formatNumber(totals.stopCount),
    unit: totals.stopCount === 1 ? 'session' : 'sessions',
  };

  return (
    <ChartCard
      title="Network usage"
      control={
        <SelectChip
          title="Share of"
          options={MEASURE_OPTIONS}
          value={measure}
          isHighlighted={false}
          onChange={setMeasure}
        />
      }
    >
      {totals[measure] > 0 && (
        <ShareDonut
          title={measure === 'kwh' ? 'Share of energy' : 'Share of sessions'}
          slices={listSlices()}
          total={measure === 'kwh' ? formatter.getEnergyFigure(totals.kwh) : sessionFigure}
        />
      )}
      <ExpandableList
        items={rankedNetworks}
        collapsedCount={colors.chartSeries.length}
        pluralName="networks"
        renderItem={renderNetwork}
      />
    </ChartCard>
  );
}
