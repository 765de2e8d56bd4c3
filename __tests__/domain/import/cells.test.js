import { readCell } from '../../../src/domain/import/cellValues';
import { parseClockCell } from '../../../src/domain/import/dateCells';
import { getImportField } from '../../../src/domain/import/importFields';

function readField(name, text, format) {
  const column = { ...getImportField('chargingStops', name), decimalSeparator: '.', ...format };
  return readCell(text, column);
}

function readInstant(text, format) {
  const date = readField('startAt', text, {
    dateOrder: 'dayFirst',
    headerZone: '',
    timeConverters: new Map(),
    ...format,
  });
  return date.code ?? new Date(date.convertWallTime(date.dayStart + date.timeOfDay)).toISOString();
}

describe('a number', () => {
  test.each([
    ['cost', '$1,234.50', 1234.5],
    ['cost', '1.234,50 €', 1234.5],
    ['cost', '1 234,50 kr', 1234.5],
    ['cost', "CHF 1'234.50", 1234.5],
    ['cost', 'Fr.12', 12],
    ['cost', '12,- €', 12],
    ['cost', '-$1.38', -1.38],
    ['cost', '($1.38)', -1.38],
    ['cost', 'Free', 0],
    ['cost', '$ -', 0],
    ['cost', 'N/A', null],
    ['kwh', '41.8170 kwh', 41.817],
    ['kwh', '7500 Wh', 7.5],
    ['kwh', '2.75E+01', 27.5],
    ['odometer', '160.9344 km', 100],
    ['startPct', '79.6 %', 80],
  ])('in %s, %s is %s', (name, text, expected) => {
    expect(readField(name, text)).toBe(expected);
  });

  test.each([
    ['cost', 'about 10'],
    ['cost', '10-12'],
    ['cost', '1.38-'],
    ['cost', '#DIV/0!'],
    ['kwh', '7 min'],
    ['kwh', '$7'],
  ])('in %s, %s is refused', (name, text) => {
    expect(readField(name, text).code).toBe('NOT_A_NUMBER');
  });

  test.each([
    ['kwh', '-1'],
    ['kwh', '10001'],
    ['addedKwh', '10001'],
    ['startPct', '101'],
    ['odometer', '5000001'],
    ['lat', '91'],
    ['cost', '1e300'],
  ])('in %s, %s is past the limit of the form', (name, text) => {
    expect(readField(name, text).code).toBe('OUT_OF_RANGE');
  });
});

describe('a date in Berlin', () => {
  test.each([
    '2026-03-21 14:05',
    '2026-03-21T14:05:00',
    '2026/3/21 2:05 PM',
    '21.03.2026, 14:05 Uhr',
    '21/3/26 14:05:00',
    '21-Mar-26 14:05',
    '21. März 2026 14:05',
    'Sat, March 21st, 2026 at 2:05 p.m.',
    '2026-03-21T13:05:00.000Z',
    '2026-03-21T06:05:00-07:00',
    '2026-03-21 18:35 +0530',
    '2026-03-21 09:05 EDT',
    '46102.5868055556',
    '1774098300',
    '1774098300000',
  ])('%s is 13:05 UTC', text => {
    expect(readInstant(text)).toBe('2026-03-21T13:05:00.000Z');
  });

  test.each([
    '2026-02-30',
    '31/04/2026',
    '2026-03-21 25:00',
    '21 Foo 2026',
    '3/21/2026',
    '2026-03-21 14:05 XYZ',
    '0202-03-21',
  ])('%s is refused in a day-first column', text => {
    expect(readInstant(text)).toBe('NOT_A_DATE');
  });

  test('after the clock change, summer time applies on the same day', () => {
    expect(readInstant('2024-03-31 03:30')).toBe('2024-03-31T01:30:00.000Z');
  });

  test.each([
    ['UTC', '2026-07-01 12:00', '2026-07-01T12:00:00.000Z'],
    ['GMT+10', '2026-07-01 12:00', '2026-07-01T02:00:00.000Z'],
    ['PST', '2026-07-01 12:00', '2026-07-01T19:00:00.000Z'],
    ['PDT', '2026-01-01 12:00', '2026-01-01T20:00:00.000Z'],
    ['America/New_York', '2026-03-08 01:30', '2026-03-08T06:30:00.000Z'],
    ['America/New_York', '2026-03-08 03:30', '2026-03-08T07:30:00.000Z'],
    ['local time', '2026-07-01 12:00', '2026-07-01T10:00:00.000Z'],
  ])('under the header zone %s, %s is %s', (headerZone, text, expected) => {
    expect(readInstant(text, { headerZone })).toBe(expected);
  });
});

test.each([
  ['12:30 am', 30],
  ['12 PM', 720],
  ['7:05', 425],
])('the time of day %s is minute %i', (text, expectedMinute) => {
  expect(parseClockCell(text)).toBe(expectedMinute * 60_000);
});
