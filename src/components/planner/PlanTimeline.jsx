import { millisecondsInMinute } from 'date-fns/constants';
import { View } from 'react-native';

import useFormatter from '../../hooks/useFormatter';
import { formatKilometers } from '../../utils/mapText';
import { joinDetails } from '../../utils/text';
import BatteryBar from '../common/BatteryBar';
import SecondaryText from '../common/SecondaryText';
import TimelineItem from '../common/TimelineItem';

// A shorter detour is within the error of its estimate.
const MIN_SHOWN_DETOUR_KM = 0.5;

export default function PlanTimeline({ origin, destination, plan, assumptions }) {
  const formatter = useFormatter();

  function renderStop({ station, connector, arrivalPct, departurePct, chargingMinutes, cost }) {
    const power = formatter.formatPower(connector.kw);
    const duration = formatter.formatDuration(Math.ceil(chargingMinutes) * millisecondsInMinute);
    const notes = joinDetails(
      station.operatorName,
      connector.type,
      station.detourKm >= MIN_SHOWN_DETOUR_KM &&
        `${formatKilometers(station.detourKm, formatter)} detour`,
    );
    return (
      <TimelineItem
        key={station.id}
        icon="lightning-bolt"
        tone="success"
        title={station.name}
        subtitle={joinDetails(
          `At ${formatKilometers(station.distanceAlongRouteKm, formatter)}`,
          connector.isPowerAssumed ? `${power} assumed` : power,
          `about ${duration}`,
        )}
        value={cost === null ? undefined : formatter.formatMoney(cost)}
      >
        <BatteryBar startPct={Math.round(arrivalPct)} endPct={departurePct} />
        <SecondaryText>{notes}</SecondaryText>
      </TimelineItem>
    );
  }

  const arrivalPct = Math.round(plan.arrivalPct);
  return (
    <View>
      <TimelineItem
        icon="flag-outline"
        title={origin.name}
        subtitle={plan.stops.length > 0 ? 'Start' : 'No charging needed on the way'}
        value={`${assumptions.startPct}%`}
      />
      {plan.stops.map(renderStop)}
      <TimelineItem
        icon="flag-checkered"
        title={destination.name}
        subtitle={`Arrive ${arrivalPct > assumptions.reservePct ? 'above' : 'with'} your ${assumptions.reservePct}% reserve`}
        value={`${arrivalPct}%`}
        isLast
      />
    </View>
  );
}
