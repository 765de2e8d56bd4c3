export function describeStopCost({ cost, currency }, { formatMoney }) {
  if (cost === null) {
    return 'Add cost';
  }
  return cost === 0 ? 'Free' : formatMoney(cost, currency);
}

export function describeStopEnergy({ kwh, isEnergyEstimated }, { formatEnergy }) {
  return `${isEnergyEstimated ? '≈ ' : ''}${formatEnergy(kwh)}`;
}
