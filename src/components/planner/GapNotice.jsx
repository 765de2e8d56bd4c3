import useFormatter from '../../hooks/useFormatter';
import { formatKilometers } from '../../utils/mapText';
import Notice from '../common/Notice';

/** Explains the `gap` of a plan. */
export default function GapNotice({ gap, assumptions }) {
  const formatter = useFormatter();
  const { fromStation, toStation, distanceKm, rangeKm } = gap;
  const { startPct, reservePct } = assumptions;
  const sentences = [
    `It’s ${formatKilometers(distanceKm, formatter)} from ${fromStation?.name ?? 'the start'}`,
    `to ${toStation?.name ?? 'your destination'}, with no charger for your plugs in between.`,
    `${fromStation ? 'A full battery' : `Your ${startPct}%`} covers`,
    `${formatKilometers(rangeKm, formatter)} above the ${reservePct}% reserve.`,
    !fromStation && startPct < 100 && 'Charge more before you leave.',
  ];

  return (
    <Notice
      tone="warning"
      icon="battery-alert-variant-outline"
      title="This gap can’t be crossed"
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
