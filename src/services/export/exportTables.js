import { FILE_PAGE_SIZE } from './pageReader';
import { OTHER_NETWORK } from '../../config/builtInNetworks';
import { listStops } from '../../database/chargingStops';
import { listNetworks } from '../../database/networks';
import {
  getStopTotals,
  listStopTotalsByNetwork,
  listStopTotalsByVehicle,
} from '../../database/stopTotals';
import { listTrips } from '../../database/trips';
import { getTripTotals, listTripTotalsByVehicle } from '../../database/tripTotals';
import { defineFieldColumn, listStopColumns, listTripColumns } from '../../domain/exportColumns';
import {
  listHomeChargeColumns,
  listMileageColumns,
  listMileageSummaryColumns,
  listPeriodColumns,
  listStopTotalColumns,
  listVehicleSummaryColumns,
} from '../../domain/reportColumns';
import yieldToInterface from '../../utils/yieldToInterface';
import {
  findVehicleRow,
  getBusinessFilter,
  getExportTotals,
  getHomeChargingTotals,
  getHomeFilter,
  getMileageTotals,
} from '../reportTotals';

// A table is `{ name, columns, rowCount, isSummary, readPage(cursor) }`. Each exported function takes
// the context `{ database, filter, settings, getVehicleName }`.

function getTotalsOptions({ filter, settings }) {
  return { filter, currency: settings.currency };
}

function createRecordTable({ database, filter, getVehicleName }, listRecords, table) {
  async function readPage(cursor) {
    const page = await listRecords(database, { filter, cursor, pageSize: FILE_PAGE_SIZE });
    for (const record of page.records) {
      record.vehicleName = getVehicleName(record.vehicleId);
    }
    return page;
  }
  return { ...table, isSummary: false, readPage };
}

/** Each of `rows` has a `name`. The table ends with `total`. */
function createSummaryTable({ filter }, { name, nameHeader, columns, rows, total }) {
  const records = [...rows, { ...total, name: 'Total' }];
  return {
    name,
    columns: [
      defineFieldColumn(nameHeader, 'text', 'name'),
      ...listPeriodColumns(filter),
      ...columns,
    ],
    rowCount: records.length,
    isSummary: true,
    readPage: async () => ({ records, nextCursor: null }),
  };
}

function createVehicleSummaryTable(context, { columns, vehicleRows, total }) {
  const rows = vehicleRows
    .map(row => ({ ...row, name: context.getVehicleName(row.vehicleId) }))
    .sort((first, second) => first.name.localeCompare(second.name));
  return createSummaryTable(context, {
    name: 'Summary',
    nameHeader: 'Vehicle',
    columns,
    rows,
    total,
  });
}

function createTripTable(context, { tripCount }) {
  const columns = listTripColumns(context.settings.unit);
  return createRecordTable(context, listTrips, { name: 'Trips', columns, rowCount: tripCount });
}

function createStopTable(context, { stopCount }) {
  const columns = listStopColumns(context.settings.unit);
  return createRecordTable(context, listStops, {
    name: 'Charging stops',
    columns,
    rowCount: stopCount,
  });
}

async function createOverviewTable(context, total) {
  const { database, settings } = context;
  const tripRows = await listTripTotalsByVehicle(database, getTotalsOptions(context));
  await yieldToInterface();
  const stopRows = await listStopTotalsByVehicle(database, getTotalsOptions(context));
  const vehicleIds = new Set([...tripRows, ...stopRows].map(row => row.vehicleId));
  const vehicleRows = [...vehicleIds].map(vehicleId => ({
    vehicleId,
    trips: findVehicleRow(tripRows, vehicleId),
    stops: findVehicleRow(stopRows, vehicleId),
  }));
  const columns = listVehicleSummaryColumns(vehicleRows, settings);
  return createVehicleSummaryTable(context, { columns, vehicleRows, total });
}

async function createNetworkTable(context, total) {
  const { database, settings } = context;
  const networks = await listNetworks(database);
  const getName = id => (networks.find(network => network.id === id) ?? OTHER_NETWORK).name;
  const rows = (await listStopTotalsByNetwork(database, getTotalsOptions(context)))
    .map(row => ({ ...row, name: getName(row.networkId) }))
    .sort((first, second) => second.kwh - first.kwh);
  const columns = listStopTotalColumns(rows, settings);
  return createSummaryTable(context, {
    name: 'Networks',
    nameHeader: 'Network',
    columns,
    rows,
    total,
  });
}

export async function listTripTables(context) {
  return [
    createTripTable(context, await getTripTotals(context.database, getTotalsOptions(context))),
  ];
}

export async function listStopTables(context) {
  return [
    createStopTable(context, await getStopTotals(context.database, getTotalsOptions(context))),
  ];
}

export async function listLogbookTables(context) {
  const total = await getExportTotals(context.database, getTotalsOptions(context));
  await yieldToInterface();
  return [
    await createOverviewTable(context, total),
    createTripTable(context, total.trips),
    createStopTable(context, total.stops),
    await createNetworkTable(context, total.stops),
  ];
}

export async function listMileageTables(context) {
  const { database, filter, settings } = context;
  const totals = await getMileageTotals(database, getTotalsOptions(context));
  return [
    createVehicleSummaryTable(context, { ...totals, columns: listMileageSummaryColumns(settings) }),
    createRecordTable({ ...context, filter: getBusinessFilter(filter) }, listTrips, {
      name: 'Business trips',
      columns: listMileageColumns(settings),
      rowCount: totals.total.tripCount,
    }),
  ];
}

export async function listHomeChargingTables(context) {
  const { database, filter, settings } = context;
  const totals = await getHomeChargingTotals(database, getTotalsOptions(context));
  const columns = listStopTotalColumns(totals.vehicleRows, settings);
  return [
    createVehicleSummaryTable(context, { ...totals, columns }),
    createRecordTable({ ...context, filter: getHomeFilter(filter) }, listStops, {
      name: 'Home charges',
      columns: listHomeChargeColumns(settings),
      rowCount: totals.total.stopCount,
    }),
  ];
}
