import { FULL_DEPARTURE_PCT, TAPER_PCT } from '../domain/insights';

function describeFullDeparture(
  { saving, currency, tripCount, kwh, paidPrice, homePrice },
  context,
) {
  const { formatCount, formatEnergy, formatRate, formatRoundMoney } = context;
  return {
    icon: 'battery-arrow-up-outline',
    title: `Leaving full would have saved ${formatRoundMoney(saving, currency)}`,
    message:
      `${formatCount(tripCount, 'trip')} began under ${FULL_DEPARTURE_PCT}%, then bought ` +
      `${formatEnergy(kwh)} at ${formatRate(paidPrice, currency)} rather than at home ` +
      `for ${formatRate(homePrice, currency)}.`,
  };
}

function describeNetworkPriceGap({ saving, currency, cheapest, costliest }, context) {
  const { formatEnergy, formatRate, formatRoundMoney, getNetwork } = context;
  const cheapestName = getNetwork(cheapest.networkId).name;
  return {
    icon: 'tag-outline',
    title: `Switching networks would have saved ${formatRoundMoney(saving, currency)}`,
    message:
      `You bought ${formatEnergy(costliest.kwh)} from ${getNetwork(costliest.networkId).name} at ` +
      `${formatRate(costliest.price, currency)}. At ${cheapestName} you average ` +
      `${formatRate(cheapest.price, currency)}.`,
  };
}

function describeAwayShare({ saving, currency, energyShare, spendShare, homePrice }, context) {
  const { formatPercent, formatRate, formatRoundMoney } = context;
  return {
    icon: 'home-lightning-bolt-outline',
    title: `Charging away cost ${formatRoundMoney(saving, currency)} extra`,
    message:
      `Away from home was ${formatPercent(energyShare)} of your energy but ` +
      `${formatPercent(spendShare)} of your spend. Home averages ${formatRate(homePrice, currency)}/kWh.`,
  };
}

function describeSlowFastCharges(insight, context) {
  const { vehicleId, stopCount, taperedKw, otherKw, extraDurationMs } = insight;
  const { formatCount, formatDuration, formatPower, getVehicle } = context;
  return {
    icon: 'timer-sand',
    title: `Charging past ${TAPER_PCT}% took ${formatDuration(extraDurationMs)} longer`,
    message:
      `${getVehicle(vehicleId).name} averaged ${formatPower(taperedKw)} on ` +
      `${formatCount(stopCount, 'fast charge')} that ran past ${TAPER_PCT}%, against ` +
      `${formatPower(otherKw)} on its others.`,
  };
}

function describeEfficiencyChange(insight, context) {
  const { saving, currency, vehicleId, efficiency, earlierEfficiency, splitAt } = insight;
  const { formatCount, formatDate, formatEfficiency, formatEnergy, formatRoundMoney } = context;
  const { name, efficiencyUnit } = context.getVehicle(vehicleId);
  const isBetter = efficiency > earlierEfficiency;
  const amount =
    saving === null
      ? formatEnergy(insight.energyDifferenceKwh)
      : formatRoundMoney(saving, currency);
  return {
    icon: isBetter ? 'trending-up' : 'trending-down',
    title: isBetter ? `Better efficiency saved ${amount}` : `Lower efficiency cost ${amount}`,
    message:
      `${name} averaged ${formatEfficiency(efficiency, efficiencyUnit)} on ` +
      `${formatCount(insight.tripCount, 'trip')} since ${formatDate(splitAt)}, against ` +
      `${formatEfficiency(earlierEfficiency, efficiencyUnit)} before.`,
  };
}

const DESCRIBERS = {
  fullDeparture: describeFullDeparture,
  networkPriceGap: describeNetworkPriceGap,
  awayShare: describeAwayShare,
  slowFastCharges: describeSlowFastCharges,
  efficiencyChange: describeEfficiencyChange,
};

/** Returns `{ icon, title, message }`. `context` is a formatter with getNetwork and getVehicle. */
export function describeInsight(insight, context) {
  return DESCRIBERS[insight.kind](insight, context);
}
