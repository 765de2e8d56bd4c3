import { millisecondsInHour } from 'date-fns/constants';

import { divideOrNull } from '../../domain/arithmetic';
import { chooseInterval, listBuckets } from '../../domain/buckets';
import { combineStopSums, getStopTotals, listStopSums } from '../stopTotals';
import { combineByKey, listByPeriod, sumColumn } from '../sums';

const GROUPING = {
  keys: { networkId: 'networkId' },
  aggregates: {
    durationMs: 'TOTAL(CASE WHEN endAt > startAt THEN endAt - startAt END)',
    timedStopCount: 'TOTAL(endAt > startAt)',
    timedKwh: 'TOTAL(CASE WHEN endAt > startAt THEN kwh END)',
  },
};

function calculateAverageKw(rows) {
  const hours = sumColumn(rows, 'durationMs') / millisecondsInHour;
  return divideOrNull(sumColumn(rows, 'timedKwh'), hours);
}

/** Only stops with an end time count in the duration and the power. */
function combineTimedSums(rows, currency) {
  return {
    ...combineStopSums(rows, currency),
    durationMs: sumColumn(rows, 'durationMs'),
    timedStopCount: sumColumn(rows, 'timedStopCount'),
    averageKw: calculateAverageKw(rows),
  };
}

/** Returns the count, energy and amount of each network's stops that have a cost in `currency`. */
function combineNetworkCosts(rows, currency) {
  const currencyRows = rows.filter(row => row.currency === currency);
  return combineByKey(currencyRows, 'networkId', networkRows => ({
    stopCount: sumColumn(networkRows, 'stopCount') - sumColumn(networkRows, 'missingCostCount'),
    kwh: sumColumn(networkRows, 'pricedKwh'),
    amount: sumColumn(networkRows, 'amount'),
    averageKw: calculateAverageKw(networkRows),
  })).filter(network => network.kwh > 0);
}

/** Reads each stop of `period` and `previousPeriod` once, with one query per bucket. */
export async function getStopStatistics(database, options) {
  const { vehicleId, period, previousPeriod, evidenceStart, currency } = options;
  const interval = chooseInterval(period, 'month');
  const buckets = listBuckets(period, interval);
  const [rowsByBucket, previousTotals] = await Promise.all([
    listByPeriod(buckets, { vehicleId }, filter =>
      listStopSums(database, { filter, currency }, GROUPING),
    ),
    previousPeriod &&
      getStopTotals(database, { filter: { vehicleId, ...previousPeriod }, currency }),
  ]);
  const rows = rowsByBucket.flat();
  const totals = combineTimedSums(rows, currency);
  const evidenceRows = rowsByBucket
    .filter((_, index) => buckets[index].from >= evidenceStart)
    .flat();

  return {
    totals,
    previousTotals,
    networks: combineByKey(rows, 'networkId', networkRows =>
      combineTimedSums(networkRows, currency),
    ),
    networkCosts: combineNetworkCosts(evidenceRows, totals.costs[0]?.currency),
    series: {
      interval,
      buckets: buckets.map((bucket, index) => ({
        ...bucket,
        costs: combineStopSums(rowsByBucket[index], currency).costs,
      })),
    },
  };
}
