import { calculateChange, findAmount } from '../domain/statistics';
import { convertEfficiency } from '../domain/units';

/** Compares what `getValue` reads from `totals` and from `previousTotals`, which can be null. */
function compareTotals({ totals, previousTotals }, getValue) {
  return {
    change: previousTotals ? calculateChange(getValue(totals), getValue(previousTotals)) : null,
  };
}

/** Only the first currency is compared; `currencyNote` names it when there are others. */
function compareAmounts(statistics, listName) {
  const [first, ...others] = statistics.totals[listName];
  return {
    ...compareTotals(statistics, totals => findAmount(totals[listName], first?.currency)),
    currencyNote: others.length > 0 ? `in ${first.currency}` : null,
  };
}

function listTripFigures(trips, efficiencyUnit, formatter) {
  const { distance, energyKwh, efficiency, costs, costsPerDistance } = trips.totals;
  return [
    {
      label: 'Distance',
      ...formatter.getDistanceFigure(distance),
      ...compareTotals(trips, totals => totals.distance),
    },
    {
      label: `Cost per ${formatter.unitName}`,
      value: formatter.formatCostsPerDistance(costsPerDistance),
      ...compareAmounts(trips, 'costsPerDistance'),
      betterDirection: -1,
    },
    {
      label: 'Efficiency',
      ...formatter.getEfficiencyFigure(efficiency, efficiencyUnit),
      ...compareTotals(trips, totals =>
        totals.efficiency ? convertEfficiency(totals.efficiency, efficiencyUnit) : null,
      ),
      betterDirection: efficiencyUnit.endsWith('/kWh') ? 1 : -1,
    },
    {
      label: 'Energy used',
      ...formatter.getEnergyFigure(energyKwh),
      ...compareTotals(trips, totals => totals.energyKwh),
    },
    {
      label: 'Trip cost',
      value: formatter.formatAmounts(costs),
      ...compareAmounts(trips, 'costs'),
    },
  ];
}

function listChargeFigures(stops, formatter) {
  const { stopCount, kwh, pricesPerKwh } = stops.totals;
  return [
    {
      label: 'Energy charged',
      ...formatter.getEnergyFigure(kwh),
      ...compareTotals(stops, totals => totals.kwh),
    },
    {
      label: 'Charges',
      value: formatter.formatNumber(stopCount),
      ...compareTotals(stops, totals => totals.stopCount),
    },
    {
      label: 'Price per kWh',
      value: formatter.formatAmounts(pricesPerKwh, formatter.formatRate, ' · '),
      ...compareAmounts(stops, 'pricesPerKwh'),
      betterDirection: -1,
    },
  ];
}

/**
 * Returns `{ label, value, unit, change, betterDirection }` for each summary tile. Without trips,
 * figures about charging take the place of those about driving.
 */
export function listSummaryFigures({ trips, stops, efficiencyUnit }, formatter) {
  return [
    ...(trips.totals.tripCount > 0
      ? listTripFigures(trips, efficiencyUnit, formatter)
      : listChargeFigures(stops, formatter)),
    {
      label: 'Charging spend',
      value: formatter.formatAmounts(stops.totals.costs),
      ...compareAmounts(stops, 'costs'),
    },
  ];
}
