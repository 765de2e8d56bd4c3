import GapNotice from './GapNotice';
import PlanTimeline from './PlanTimeline';
import PlugQuestion from './PlugQuestion';
import useFormatter from '../../hooks/useFormatter';
import Notice from '../common/Notice';
import SecondaryText from '../common/SecondaryText';

/** The stops of `plan`, or what stands in their way, and the basis of its figures. */
export default function PlanDetails({ origin, destination, vehicle, plan, assumptions, onAdjust }) {
  const { formatEfficiency } = useFormatter();
  const efficiency = formatEfficiency(assumptions.milesPerKwh, vehicle.efficiencyUnit);

  if (plan.gap && vehicle.connectors.length === 0) {
    return <PlugQuestion key={vehicle.id} vehicle={vehicle} />;
  }
  return (
    <>
      {plan.gap ? (
        <GapNotice gap={plan.gap} assumptions={assumptions} />
      ) : (
        <PlanTimeline {...{ origin, destination, plan, assumptions }} />
      )}
      {assumptions.efficiencySource === 'typical' && (
        <Notice
          message={`${vehicle.name} has no average yet, so this assumes ${efficiency}.`}
          action={{ label: 'Change', onPress: onAdjust }}
        />
      )}
      {plan.stops.length > 0 && (
        <SecondaryText>
          {plan.totalCost === null
            ? 'Costs show once you’ve logged a public charge with its cost.'
            : 'Costs use the latest prices you’ve paid.'}{' '}
          Times are estimates. Cold, speed and hills use more energy.
        </SecondaryText>
      )}
    </>
  );
}
