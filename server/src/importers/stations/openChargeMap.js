import { cleanLabel, joinLabels } from '../../utils/text.js';
import { findNetworkByOperatorId } from './networks.js';
import { readRecords } from './openChargeMapFiles.js';

// The numbers in this module are ids from Open Charge Map's reference data.
const OUT_OF_SERVICE_STATUS_IDS = [100, 150, 200, 210];
const PUBLISHED_SUBMISSION_STATUS_IDS = [100, 200];
const PRIVATE_USAGE_IDS = [2, 3];
// "Unknown", "private residence" and "business owner at location".
const NON_NETWORK_OPERATOR_IDS = [1, 44, 45];
const CONTRIBUTORS_PROVIDER_ID = 1;
const AFDC_PROVIDER_ID = 2;
const DC_CURRENT_ID = 30;
const CONNECTOR_TYPES = {
  1: 'J1772',
  2: 'CHAdeMO',
  25: 'Type 2',
  27: 'Tesla',
  30: 'Tesla',
  32: 'CCS',
  33: 'CCS',
  1036: 'Type 2',
};
// Level 3 means "over 40 kW", which includes 43 kW AC.
const AC_LEVELS = { 1: 'level1', 2: 'level2', 3: 'level2' };
// A larger PowerKW is a value in watts or a typing error.
const MAX_PLAUSIBLE_KW = 1500;

function isId(value) {
  return Number.isInteger(value) && value > 0 && value < 2 ** 31;
}

function hasOpenLicense(provider) {
  return provider?.IsOpenDataLicensed === true && !/non-?commercial/i.test(provider.License);
}

function getSkipReason(record, provider) {
  if (!isId(record.ID) || !record.AddressInfo) {
    return 'no valid ID or AddressInfo';
  }
  if (!hasOpenLicense(provider)) {
    return 'data provider has no open licence';
  }
  if (!PUBLISHED_SUBMISSION_STATUS_IDS.includes(record.SubmissionStatusTypeID)) {
    return 'not published';
  }
  if (OUT_OF_SERVICE_STATUS_IDS.includes(record.StatusTypeID)) {
    return 'not in service';
  }
  return PRIVATE_USAGE_IDS.includes(record.UsageTypeID) ? 'not public' : null;
}

function toConnector({ ConnectionTypeID, PowerKW, LevelID, CurrentTypeID }) {
  const type = CONNECTOR_TYPES[ConnectionTypeID];
  const isDcFast =
    type === 'CCS' ||
    type === 'CHAdeMO' ||
    CurrentTypeID === DC_CURRENT_ID ||
    (type === 'Tesla' && LevelID === 3);
  return {
    type,
    kw: PowerKW > 0 && PowerKW <= MAX_PLAUSIBLE_KW ? Number(PowerKW) : null,
    level: isDcFast ? 'dcFast' : (AC_LEVELS[LevelID] ?? null),
  };
}

function getConnectors(record) {
  return (record.Connections ?? [])
    .filter(connection => !OUT_OF_SERVICE_STATUS_IDS.includes(connection.StatusTypeID))
    .map(toConnector)
    .filter(connector => connector.type);
}

function getOperator(id, operatorsById) {
  if (!isId(id) || NON_NETWORK_OPERATOR_IDS.includes(id)) {
    return { operatorId: null, operatorName: null };
  }
  const network = findNetworkByOperatorId(id);
  return {
    operatorId: network?.operatorId ?? id,
    operatorName: network?.name ?? cleanLabel(operatorsById.get(id)?.Title),
  };
}

function toStation(record, provider, operatorsById) {
  const { Title, AddressLine1, Town, Latitude, Longitude } = record.AddressInfo;
  return {
    id: `ocm_${record.ID}`,
    source: 'ocm',
    duplicateOf:
      provider.ID === AFDC_PROVIDER_ID ? cleanLabel(`afdc_${record.DataProvidersReference}`) : null,
    name: cleanLabel(Title),
    ...getOperator(record.OperatorID, operatorsById),
    address: joinLabels([AddressLine1, Town], ', '),
    lat: Latitude,
    lng: Longitude,
    connectors: getConnectors(record),
    attribution:
      provider.ID === CONTRIBUTORS_PROVIDER_ID
        ? '© Open Charge Map contributors'
        : `${provider.Title}, via Open Charge Map`,
  };
}

function indexById(entries) {
  return new Map(entries.map(entry => [entry.ID, entry]));
}

export async function* readOpenChargeMapStations(inputPath, referenceData, report) {
  const providersById = indexById(referenceData.DataProviders);
  const operatorsById = indexById(referenceData.Operators);
  for await (const record of readRecords(inputPath)) {
    const provider = providersById.get(record.DataProviderID);
    const skipReason = getSkipReason(record, provider);
    if (skipReason) {
      report.recordSkip(skipReason);
    } else {
      yield toStation(record, provider, operatorsById);
    }
  }
}
