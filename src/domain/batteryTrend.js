import { groupBy } from './arithmetic';
import { chooseInterval, listBuckets } from './buckets';
import { getDaysPeriod } from './periods';
import { calculateChange, calculateMedian, findMaxBy } from './statistics';

export const MIN_CAPACITY_GAIN_PCT = 30;
export const CAPACITY_SAMPLE_COUNT = 5;
export const REQUIRED_CHARGE_COUNT = 2 * CAPACITY_SAMPLE_COUNT;

function calculateMedianCapacity(charges) {
  return calculateMedian(charges.map(({ kwh, gainPct }) => (kwh / gainPct) * 100));
}

function buildCapacitySeries(charges) {
  const period = getDaysPeriod(charges[0].startAt, charges.at(-1).startAt);
  const interval = chooseInterval(period);
  const buckets = listBuckets(period, interval).map(({ from, to }) => {
    const bucketCharges = charges.filter(({ startAt }) => startAt >= from && startAt < to);
    const capacityKwh = bucketCharges.length > 0 ? calculateMedianCapacity(bucketCharges) : null;
    return { from, to, capacityKwh };
  });
  return { interval, buckets };
}

/**
 * `charges` are `{ networkId, startAt, kwh, gainPct }`, oldest first, with measured energy and a
 * gain of MIN_CAPACITY_GAIN_PCT or more. Only the network with the most of them counts, so that
 * charging losses cancel. `estimate` is null while `missingCount` more charges are needed.
 */
export function calculateBatteryTrend(charges) {
  const chargesByNetwork = [...groupBy(charges, charge => charge.networkId).values()];
  const samples = findMaxBy(chargesByNetwork, networkCharges => networkCharges.length) ?? [];
  const progress = {
    networkId: samples[0]?.networkId ?? null,
    chargeCount: samples.length,
    missingCount: Math.max(REQUIRED_CHARGE_COUNT - samples.length, 0),
  };
  if (progress.missingCount > 0) {
    return { ...progress, estimate: null };
  }
  const firstKwh = calculateMedianCapacity(samples.slice(0, CAPACITY_SAMPLE_COUNT));
  const latestKwh = calculateMedianCapacity(samples.slice(-CAPACITY_SAMPLE_COUNT));
  const change = calculateChange(latestKwh, firstKwh);
  const series = buildCapacitySeries(samples);
  return { ...progress, estimate: { firstKwh, latestKwh, change, series } };
}
