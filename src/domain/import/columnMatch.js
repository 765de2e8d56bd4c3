import { isMissingValue, parseId, parsePurpose } from './cellValues';
import { parseClockCell } from './dateCells';
import { getHeaderKey, listHeaderKeys } from './headerText';
import { IMPORT_KINDS } from './importFields';
import { SOURCES } from './knownHeaders';

// A match is `{ kind, indexes }`: a key of IMPORT_KINDS, and the column index of each matched field.

const isClockCell = text => parseClockCell(text) !== null;

// One header can mean two things: "Start time" holds a whole date or a time of day, for example.
const SAMPLE_CHECKS = {
  date: samples => !samples.some(isClockCell),
  clock: samples => samples.some(isClockCell),
  id: samples => samples.every(parseId),
  purpose: samples => samples.every(parsePurpose),
};

function matchFields(columns, kind) {
  const indexes = {};
  const keysByType = {};
  for (const { name, type, headers, requires } of IMPORT_KINDS[kind].fields) {
    keysByType[type] ??= columns.map(column => listHeaderKeys(column.header, type));
    const isAvailable = index =>
      !Object.values(indexes).includes(index) &&
      (SAMPLE_CHECKS[type]?.(columns[index].samples.filter(text => !isMissingValue(text))) ?? true);
    const [firstIndex] = headers
      .map(getHeaderKey)
      .map(key =>
        keysByType[type].findIndex((keys, index) => keys.includes(key) && isAvailable(index)),
      )
      .filter(index => index >= 0);
    if (firstIndex !== undefined && (!requires || requires in indexes)) {
      indexes[name] = firstIndex;
    }
  }
  return { kind, indexes };
}

/** Matches `columns`, which are `{ header, samples }`. Without `kind`, the headers decide it. */
export function matchColumns(columns, kind) {
  if (kind) {
    return matchFields(columns, kind);
  }
  const stopMatch = matchFields(columns, 'chargingStops');
  const tripMatch = matchFields(columns, 'trips');
  const hasOdometers = 'startOdometer' in tripMatch.indexes && 'endOdometer' in tripMatch.indexes;
  const hasRoute = 'endAddress' in tripMatch.indexes && !('kwh' in stopMatch.indexes);
  return hasOdometers || hasRoute ? tripMatch : stopMatch;
}

const KNOWN_HEADER_KEYS = new Set(
  Object.values(IMPORT_KINDS).flatMap(({ fields }) =>
    fields.flatMap(field => field.headers.map(getHeaderKey)),
  ),
);

export function isKnownHeader(header) {
  return listHeaderKeys(header, 'date').some(key => KNOWN_HEADER_KEYS.has(key));
}

/** Returns the matched fields, each with its column `index`. */
export function listMatchedFields({ kind, indexes }) {
  return IMPORT_KINDS[kind].fields
    .filter(field => field.name in indexes)
    .map(field => ({ ...field, index: indexes[field.name] }));
}

/** Returns the names of the required fields that have no column. */
export function listMissingFields({ kind, indexes }) {
  return IMPORT_KINDS[kind].requiredFields
    .filter(names => !names.some(name => name in indexes))
    .map(([name]) => name);
}

/** Gives the column at `index` to `fieldName`, which leaves its old column. Null leaves it out. */
export function assignColumn({ kind, indexes }, index, fieldName) {
  const otherIndexes = Object.fromEntries(
    Object.entries(indexes).filter(([, otherIndex]) => otherIndex !== index),
  );
  return { kind, indexes: fieldName ? { ...otherIndexes, [fieldName]: index } : otherIndexes };
}

/** Returns the name of the network that the file's source implies, or undefined. */
export function findSourceNetworkName(columns) {
  const keys = columns.map(column => getHeaderKey(column.header));
  return Object.values(SOURCES).find(({ marker }) => marker && keys.includes(getHeaderKey(marker)))
    ?.network;
}
