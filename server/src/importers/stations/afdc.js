import { parse } from 'csv-parse';
import { cleanLabel, joinLabels } from '../../utils/text.js';
import { decodeUtf8, readFile } from '../readFile.js';
import { findNetworkByAfdcName } from './networks.js';

const REQUIRED_COLUMNS = [
  'ID',
  'Fuel Type Code',
  'Status Code',
  'Access Code',
  'Station Name',
  'Street Address',
  'City',
  'State',
  'Latitude',
  'Longitude',
  'EV Network',
  'EV Connector Types',
  'EV Level1 EVSE Num',
  'EV Level2 EVSE Num',
  'EV DC Fast Count',
];

function checkColumns(columns) {
  if (columns.length === 1) {
    throw new Error('line 1 is not a header with commas between the column names');
  }
  const missingColumns = REQUIRED_COLUMNS.filter(column => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`missing columns ${missingColumns.join(', ')}`);
  }
  return columns;
}

const CSV_OPTIONS = {
  columns: checkColumns,
  record_delimiter: ['\r\n', '\n', '\r'],
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
  trim: true,
};

function getSkipReason(record) {
  if (!/^\d{1,18}$/.test(record.ID)) {
    return 'no valid ID';
  }
  if (record['Fuel Type Code'] !== 'ELEC') {
    return 'not an electric station';
  }
  if (record['Status Code'] !== 'E') {
    return 'not in service';
  }
  return record['Access Code'] === 'public' ? null : 'not public';
}

/** The file counts ports by level and lists connector types separately, so the two are paired here. */
function getConnectors(record) {
  const codes = record['EV Connector Types'].split(' ');
  const hasLevel1 = Number(record['EV Level1 EVSE Num']) > 0;
  const hasLevel2 = Number(record['EV Level2 EVSE Num']) > 0;
  const hasDcFast = Number(record['EV DC Fast Count']) > 0;
  const acLevel = (hasLevel2 && 'level2') || (hasLevel1 && 'level1') || null;
  // Level 2 ports that no J1772 connector accounts for are the Tesla ones.
  const isTeslaDcFast = hasDcFast && (!hasLevel2 || codes.includes('J1772') || codes.length === 1);

  return [
    { code: 'J1772COMBO', type: 'CCS', level: 'dcFast' },
    { code: 'TESLA', type: 'Tesla', level: isTeslaDcFast ? 'dcFast' : acLevel },
    { code: 'CHADEMO', type: 'CHAdeMO', level: 'dcFast' },
    { code: 'J1772', type: 'J1772', level: acLevel },
  ]
    .filter(({ code }) => codes.includes(code))
    .map(({ type, level }) => ({ type, kw: null, level }));
}

/** Turns a code such as FORD_CHARGE into "Ford Charge". A short code such as EVCS is an acronym. */
function formatNetworkCode(code) {
  if (!/^[A-Z0-9_]{5,}$/.test(code)) {
    return cleanLabel(code);
  }
  const words = code.split('_');
  return joinLabels(
    words.map(word => (word === 'EV' ? word : word.charAt(0) + word.slice(1).toLowerCase())),
    ' ',
  );
}

function getOperator(code) {
  if (code === 'Non-Networked') {
    return { operatorId: null, operatorName: null };
  }
  const network = findNetworkByAfdcName(code);
  return {
    operatorId: network?.operatorId ?? null,
    operatorName: network?.name ?? formatNetworkCode(code),
  };
}

function toStation(record) {
  return {
    id: `afdc_${record.ID}`,
    source: 'afdc',
    name: cleanLabel(record['Station Name']),
    ...getOperator(record['EV Network']),
    address: joinLabels([record['Street Address'], record.City, record.State], ', '),
    lat: Number(record.Latitude || NaN),
    lng: Number(record.Longitude || NaN),
    connectors: getConnectors(record),
    attribution: 'U.S. Department of Energy, Alternative Fuels Data Center',
  };
}

export async function* readAfdcStations(filePath, report) {
  const parser = parse(CSV_OPTIONS);
  for await (const record of readFile(filePath, 'AFDC CSV', [decodeUtf8, parser])) {
    const skipReason = getSkipReason(record);
    if (skipReason) {
      report.recordSkip(skipReason);
    } else {
      yield toStation(record);
    }
  }
}
