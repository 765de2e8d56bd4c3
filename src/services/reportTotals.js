import { HOME_NETWORK } from '../config/builtInNetworks';
import { getStopTotals, listStopTotalsByVehicle } from '../database/stopTotals';
import { getTripTotals, listTripTotalsByVehicle } from '../database/tripTotals';
import { sumBy } from '../domain/arithmetic';
import { summarizeMileage } from '../domain/mileage';

// Each function takes `{ filter, currency }`. The screens and the files read the same totals.

export function getBusinessFilter(filter) {
  return { ...filter, purpose: 'business' };
}

export function getHomeFilter(filter) {
  return { ...filter, networkId: HOME_NETWORK.id };
}

export function findVehicleRow(rows, vehicleId) {
  return rows.find(row => row.vehicleId === vehicleId);
}

export async function getExportTotals(database, options) {
  return {
    trips: await getTripTotals(database, options),
    stops: await getStopTotals(database, options),
  };
}

export async function getMileageTotals(database, { filter, currency }) {
  const businessOptions = { filter: getBusinessFilter(filter), currency };
  const businessRows = await listTripTotalsByVehicle(database, businessOptions);
  const allRows = await listTripTotalsByVehicle(database, { filter, currency });
  const sumRows = rows => ({
    tripCount: sumBy(rows, row => row.tripCount),
    distance: sumBy(rows, row => row.distance),
  });
  return {
    total: summarizeMileage(sumRows(businessRows), sumRows(allRows)),
    vehicleRows: allRows.map(row => ({
      vehicleId: row.vehicleId,
      ...summarizeMileage(findVehicleRow(businessRows, row.vehicleId), row),
    })),
  };
}

export async function getHomeChargingTotals(database, { filter, currency }) {
  const options = { filter: getHomeFilter(filter), currency };
  return {
    total: await getStopTotals(database, options),
    vehicleRows: await listStopTotalsByVehicle(database, options),
  };
}
