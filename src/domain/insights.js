import { addYears } from 'date-fns/addYears';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { sumBy } from './arithmetic';
import { chooseInterval, listBuckets } from './buckets';
import { calculateChange, findAmount, findMaxBy } from './statistics';
import { HOME_NETWORK, OTHER_NETWORK, WORK_NETWORK } from '../config/builtInNetworks';

/** A trip that starts below this battery level could have left fuller. */
export const FULL_DEPARTURE_PCT = 90;
/** Above what alternating-current charging delivers. */
export const MIN_FAST_CHARGE_KW = 25;
export const TAPER_PCT = 85;

const MAX_EVIDENCE_YEARS = 2;
const MIN_SAMPLE_COUNT = 3;
const MIN_SAVING = 1;
const MIN_PRICE_GAP = 0.1;
const MIN_SHARE_GAP = 0.1;
const MIN_POWER_DROP = 0.15;
const MIN_EXTRA_DURATION_MS = 10 * millisecondsInMinute;
const MIN_TREND_TRIP_COUNT = 5;
const MIN_TREND_MILES = 200;
const MIN_EFFICIENCY_CHANGE = 0.08;

const NON_PUBLIC_NETWORK_IDS = [HOME_NETWORK.id, WORK_NETWORK.id, OTHER_NETWORK.id];

/**
 * Returns the start of the part of `period` that insights draw on, since older prices and habits
 * say little about what to change. It is the start of a bucket, so the buckets' sums can be reused.
 */
export function getEvidenceStart(period) {
  const earliestInstant = addYears(period.to, -MAX_EVIDENCE_YEARS).getTime();
  const buckets = listBuckets(period, chooseInterval(period, 'month'));
  return buckets.find(bucket => bucket.to > earliestInstant).from;
}

/** `kwh` is the energy bought on the way for `paidCost` that `homeCost` would have replaced. */
function findFullDeparture({ lowDepartures, currency }) {
  if (lowDepartures.tripCount < MIN_SAMPLE_COUNT) {
    return null;
  }
  const { tripCount, kwh, paidCost, homeCost } = lowDepartures;
  const prices = { paidPrice: paidCost / kwh, homePrice: homeCost / kwh };
  const saving = paidCost - homeCost;
  return { kind: 'fullDeparture', saving, currency, tripCount, kwh, ...prices };
}

/** A slow charger is no alternative to a fast one, so networks compete only within their speed. */
function isFastNetwork({ averageKw }) {
  return averageKw === null || averageKw >= MIN_FAST_CHARGE_KW;
}

/** Free networks stay out of the comparison: they are rarely a choice on the road. */
function findNetworkPriceGap({ networkCosts, currency }) {
  const networks = networkCosts
    .filter(({ networkId }) => !NON_PUBLIC_NETWORK_IDS.includes(networkId))
    .filter(({ stopCount, amount }) => stopCount >= MIN_SAMPLE_COUNT && amount > 0)
    .map(network => ({ ...network, price: network.amount / network.kwh }));
  const gaps = networks
    .map(costliest => {
      const alternatives = networks.filter(
        network => isFastNetwork(network) === isFastNetwork(costliest),
      );
      const cheapest = findMaxBy(alternatives, network => -network.price);
      return { costliest, cheapest, saving: costliest.kwh * (costliest.price - cheapest.price) };
    })
    .filter(({ costliest, cheapest }) => costliest.price >= cheapest.price * (1 + MIN_PRICE_GAP));
  const largestGap = findMaxBy(gaps, gap => gap.saving);
  return largestGap && { kind: 'networkPriceGap', currency, ...largestGap };
}

function findAwayShare({ networkCosts, currency }) {
  const home = networkCosts.find(network => network.networkId === HOME_NETWORK.id);
  const awayNetworks = networkCosts.filter(network => network !== home);
  const [stopCount, kwh, amount] = ['stopCount', 'kwh', 'amount'].map(name =>
    sumBy(awayNetworks, network => network[name]),
  );
  if (!home || home.amount < 0 || Math.min(home.stopCount, stopCount) < MIN_SAMPLE_COUNT) {
    return null;
  }
  const energyShare = kwh / (kwh + home.kwh);
  const spendShare = amount / (amount + home.amount);
  const homePrice = home.amount / home.kwh;
  const saving = amount - kwh * homePrice;
  return spendShare - energyShare >= MIN_SHARE_GAP
    ? { kind: 'awayShare', saving, currency, energyShare, spendShare, homePrice, stopCount }
    : null;
}

function compareFastCharges({ vehicleId, tapered, others }) {
  const [taperedKw, otherKw] = [tapered, others].map(
    ({ kwh, durationMs }) => kwh / (durationMs / millisecondsInHour),
  );
  const extraDurationMs = tapered.durationMs - (tapered.kwh / otherKw) * millisecondsInHour;
  return { vehicleId, stopCount: tapered.stopCount, taperedKw, otherKw, extraDurationMs };
}

/** Vehicles charge at different speeds, so each is compared only with itself. */
function findSlowFastCharges({ fastCharges }) {
  const comparisons = fastCharges
    .filter(({ tapered, others }) =>
      [tapered, others].every(group => group?.stopCount >= MIN_SAMPLE_COUNT),
    )
    .map(compareFastCharges)
    .filter(({ taperedKw, otherKw }) => taperedKw <= otherKw * (1 - MIN_POWER_DROP))
    .filter(({ extraDurationMs }) => extraDurationMs >= MIN_EXTRA_DURATION_MS);
  const slowest = findMaxBy(comparisons, comparison => comparison.extraDurationMs);
  return slowest && { kind: 'slowFastCharges', saving: null, ...slowest };
}

function hasEnoughTrips(totals) {
  return (
    totals?.tripCount >= MIN_TREND_TRIP_COUNT &&
    totals.distance >= MIN_TREND_MILES &&
    totals.efficiency !== null
  );
}

/** `saving` is how far the later trips' cost is from their cost at the earlier efficiency. */
function findEfficiencyChange({ efficiencyComparison, currency }) {
  const { laterTotals, earlierTotals, splitAt } = efficiencyComparison;
  const changes = laterTotals.filter(hasEnoughTrips).flatMap(later => {
    const earlier = earlierTotals.find(totals => totals.vehicleId === later.vehicleId);
    return hasEnoughTrips(earlier)
      ? { later, earlier, change: calculateChange(later.efficiency, earlier.efficiency) }
      : [];
  });
  const largest = findMaxBy(changes, ({ change }) => Math.abs(change));
  if (largest === null || Math.abs(largest.change) < MIN_EFFICIENCY_CHANGE) {
    return null;
  }
  const { later, earlier, change } = largest;
  const costDifference = Math.abs(change) * findAmount(later.costs, currency);
  return {
    kind: 'efficiencyChange',
    saving: costDifference >= MIN_SAVING ? costDifference : null,
    currency,
    vehicleId: later.vehicleId,
    tripCount: later.tripCount,
    efficiency: later.efficiency,
    earlierEfficiency: earlier.efficiency,
    energyDifferenceKwh: Math.abs(change) * later.energyKwh,
    splitAt,
  };
}

/**
 * Returns the insights that `evidence` supports, largest saving first. `saving` is an amount in
 * `evidence.currency`, or null for an insight that is not about money.
 */
export function findInsights(evidence) {
  return [
    findFullDeparture,
    findNetworkPriceGap,
    findAwayShare,
    findEfficiencyChange,
    findSlowFastCharges,
  ]
    .map(findInsight => findInsight(evidence))
    .filter(insight => insight !== null && (insight.saving ?? MIN_SAVING) >= MIN_SAVING)
    .sort((first, second) => (second.saving ?? 0) - (first.saving ?? 0));
}
