import {
  CAPACITY_SAMPLE_COUNT,
  MIN_CAPACITY_GAIN_PCT,
  REQUIRED_CHARGE_COUNT,
} from '../../domain/batteryTrend';
import useFormatter from '../../hooks/useFormatter';
import useNetworks from '../../hooks/useNetworks';
import ChartCard from '../charts/ChartCard';
import FigureLine from '../charts/FigureLine';
import MeterBar from '../charts/MeterBar';
import SeriesChart from '../charts/SeriesChart';
import Badge from '../common/Badge';
import FigureRow from '../common/FigureRow';
import SecondaryText from '../common/SecondaryText';

export default function BatteryTrendCard({ trend }) {
  const { formatCount, formatEnergy, formatNumber, formatPercent, getEnergyFigure } =
    useFormatter();
  const { getNetwork } = useNetworks();
  const { networkId, chargeCount, missingCount, estimate } = trend;
  const networkName = networkId && getNetwork(networkId).name;

  function renderProgress() {
    return (
      <>
        <FigureLine
          title={`${formatCount(missingCount, 'more charge')} needed`}
          subtitle={networkName && `At ${networkName}`}
          value={`${chargeCount} of ${REQUIRED_CHARGE_COUNT}`}
        >
          <MeterBar fraction={chargeCount / REQUIRED_CHARGE_COUNT} colorIndex={1} />
        </FigureLine>
        <SecondaryText>
          {`A charge counts when you enter the kWh that the charger shows and it adds ${MIN_CAPACITY_GAIN_PCT} percentage points or more. All ${REQUIRED_CHARGE_COUNT} must be on one network.`}
        </SecondaryText>
      </>
    );
  }

  function renderEstimate({ firstKwh, latestKwh, change, series }) {
    const buckets = series.buckets.map(({ from, to, capacityKwh }) => ({
      from,
      to,
      value: capacityKwh,
      text: formatEnergy(capacityKwh),
    }));
    const roundedChange = Math.round(change * 1000) / 1000;
    const sign = { [-1]: '−', 1: '+' }[Math.sign(roundedChange)] ?? '';
    return (
      <>
        <SeriesChart
          title="Estimated capacity"
          unit="kWh per full charge"
          series={{ ...series, buckets }}
          formatTick={(value, digitCount) => formatNumber(value, digitCount, digitCount)}
        />
        <FigureRow
          figures={[
            { label: 'Change', value: sign + formatPercent(Math.abs(roundedChange), 1) },
            { label: `First ${CAPACITY_SAMPLE_COUNT}`, ...getEnergyFigure(firstKwh) },
            { label: `Latest ${CAPACITY_SAMPLE_COUNT}`, ...getEnergyFigure(latestKwh) },
          ]}
        />
        <SecondaryText>
          {`From ${formatCount(chargeCount, 'large charge')} at ${networkName}. The kWh include charging losses, so go by the change. This isn’t a battery test.`}
        </SecondaryText>
      </>
    );
  }

  return (
    <ChartCard title="Battery capacity" badge={<Badge label="Estimate" />}>
      {estimate ? renderEstimate(estimate) : renderProgress()}
    </ChartCard>
  );
}
