import { listFastChargeSums, sumLowDepartures } from './insightEvidence';
import { findRecordPeriod } from './recordPeriod';
import { getStopStatistics } from './stopStatistics';
import { getTripStatistics } from './tripStatistics';
import { findInsights, getEvidenceStart } from '../../domain/insights';

/**
 * Returns everything that the dashboard shows, or null if no trip or stop exists at any time.
 * `vehicleId` is null for all vehicles; `period` and `previousPeriod` are null for all time.
 */
export async function getDashboard(database, { vehicleId, period, previousPeriod, currency }) {
  const recordPeriod = await findRecordPeriod(database, { vehicleId });
  if (recordPeriod === null) {
    return null;
  }
  const shownPeriod = period ?? recordPeriod;
  const evidenceStart = getEvidenceStart(shownPeriod);
  const options = { vehicleId, period: shownPeriod, previousPeriod, evidenceStart, currency };
  const [{ efficiencyComparison, ...trips }, { networkCosts, ...stops }] = await Promise.all([
    getTripStatistics(database, options),
    getStopStatistics(database, options),
  ]);

  const insightCurrency = (stops.totals.costs[0] ?? trips.totals.costs[0])?.currency ?? currency;
  const filter = { vehicleId, from: evidenceStart, to: shownPeriod.to };
  const [lowDepartures, fastCharges] = await Promise.all([
    sumLowDepartures(database, { filter, currency: insightCurrency }),
    listFastChargeSums(database, filter),
  ]);
  const evidence = { efficiencyComparison, networkCosts, lowDepartures, fastCharges };

  return {
    vehicleId,
    period,
    previousPeriod,
    trips,
    stops,
    insights: findInsights({ ...evidence, currency: insightCurrency }),
    insightsSince: evidenceStart > shownPeriod.from ? evidenceStart : null,
  };
}
