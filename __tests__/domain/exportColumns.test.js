import {
  escapeFormula,
  listStopColumns,
  listTripColumns,
  unescapeFormula,
} from '../../src/domain/exportColumns';
import { RECORD_FIELDS } from '../../src/domain/recordFields';

test.each([
  ['=1+1', "'=1+1"],
  ['+49 30 1234', "'+49 30 1234"],
  ['-5 degrees', "'-5 degrees"],
  ['@home', "'@home"],
  ["'=quoted", "''=quoted"],
  ["'s-Hertogenbosch", "'s-Hertogenbosch"],
  ['Coast', 'Coast'],
])('%s is written as %s and read back unchanged', (text, escapedText) => {
  expect(escapeFormula(text)).toBe(escapedText);
  expect(unescapeFormula(escapedText)).toBe(text);
});

test.each([
  ['trips', listTripColumns, ['status', 'updatedAt', 'deletedAt']],
  ['chargingStops', listStopColumns, ['updatedAt', 'deletedAt']],
])('every input of %s has a column', (tableKey, listColumns, expectedOmissions) => {
  const exportedFields = listColumns('mi').map(column => column.field);
  const fields = Object.keys(RECORD_FIELDS[tableKey]);

  expect(fields.filter(field => !exportedFields.includes(field))).toEqual(expectedOmissions);
});
