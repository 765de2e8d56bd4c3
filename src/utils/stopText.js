import { joinDetails } from './text';

export function describeStopCost({ cost, currency }, { formatMoney }) {
  if (cost === null) {
    return 'Add cost';
  }
  return cost === 0 ? 'Free' : formatMoney(cost, currency);
}

export function describeStopEnergy({ kwh, isEnergyEstimated }, { formatEnergy }) {
  return `${isEnergyEstimated ? '≈ ' : ''}${formatEnergy(kwh)}`;
}

export function describeSavedStop(stop, formatter) {
  return joinDetails(
    'Stop saved',
    describeStopEnergy(stop, formatter),
    stop.cost !== null && describeStopCost(stop, formatter),
  );
}

/** `warning` is a result of findOdometerWarning. */
export function describeOdometerWarning(warning, odometer, previousOdometer, { formatOdometer }) {
  const difference = formatOdometer(Math.abs(odometer - previousOdometer));
  const comparison = warning === 'high' ? 'past' : 'below';
  return `${formatOdometer(odometer)} is ${difference} ${comparison} the previous reading of ${formatOdometer(previousOdometer)}.`;
}
