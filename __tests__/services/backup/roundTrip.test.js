import fs from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { getTripTotals } from '../../../src/database/tripTotals';
import { SETTINGS_FIELDS } from '../../../src/domain/backupFormat';
import { RECORD_FIELDS } from '../../../src/domain/recordFields';
import { createDefaultSettings } from '../../../src/domain/settings';
import { createTestDatabase } from '../../../test/database';
import { createBackupText, readStoredRecords, restoreText } from '../../../test/exports';
import { buildStop, buildTrip, buildVehicle } from '../../../test/factories';

const FIXTURE_TEXT = fs.readFileSync(
  path.join(__dirname, '../../../test/fixtures/backupVersion1.json'),
  'utf8',
);

const CHARACTERS = [...'aZ 9é中🚗"\'\\/{}[],:\n\t\u2028=%'];

const GENERATORS_BY_TYPE = {
  id: () => fc.uuid({ version: 7 }),
  boolean: () => fc.boolean(),
  text: () => fc.string({ unit: fc.constantFrom(...CHARACTERS), maxLength: 17 }),
  currency: () => fc.constantFrom('USD', 'EUR', 'KRW'),
  integer: ({ min = 0, max = 4e12 }) =>
    fc.integer({ min: Math.max(min, 0), max: Math.min(max, 4e12) }),
  number: ({ min = -1e9, max = 1e9 }) =>
    fc.double({ min, max, noNaN: true }).map(value => value + 0),
  enum: ({ values }) => fc.constantFrom(...values),
  list: ({ values }) => fc.subarray(values),
};

// These are present or absent together with other fields, so they are always present.
const DEPENDENT_FIELD_PATTERN = /^(lat|lng|end(At|Odometer|BatteryPct)|(start|end)(Lat|Lng))$/;

function generateField([name, field]) {
  const value = name === 'builtIn' ? fc.constant(false) : GENERATORS_BY_TYPE[field.type](field);
  return [name, field.isNullable && !DEPENDENT_FIELD_PATTERN.test(name) ? fc.option(value) : value];
}

function generateTable([tableKey, fields]) {
  const record = fc.record(Object.fromEntries(Object.entries(fields).map(generateField)));
  return [tableKey, fc.uniqueArray(record, { selector: ({ id }) => id, maxLength: 6 })];
}

test('a backup and a replace give identical records', async () => {
  const tables = fc.record(Object.fromEntries(Object.entries(RECORD_FIELDS).map(generateTable)));
  const target = await createTestDatabase();

  await fc.assert(
    fc.asyncProperty(tables, fc.integer({ min: 300, max: 3000 }), async (records, chunkLength) => {
      const source = await createTestDatabase(records);

      await restoreText(target, await createBackupText(source), { chunkLength });

      expect(await readStoredRecords(target)).toEqual(await readStoredRecords(source));
    }),
    { seed: 20240501, numRuns: 25 },
  );
});

test('a backup of several pages restores whole', async () => {
  const source = await createTestDatabase({
    trips: Array.from({ length: 1000 }, () => buildTrip()),
  });
  const target = await createTestDatabase();

  await restoreText(target, await createBackupText(source));

  expect((await readStoredRecords(target)).trips).toEqual((await readStoredRecords(source)).trips);
});

test('restored trips have their derived fields', async () => {
  const trip = buildTrip();
  const chargingStops = [buildStop({ tripId: trip.id })];
  const source = await createTestDatabase({ trips: [trip], chargingStops });
  const target = await createTestDatabase();

  await restoreText(target, await createBackupText(source));

  expect(await getTripTotals(target, { filter: {}, currency: 'USD' })).toMatchObject({
    energyKwh: 50,
    costs: [{ currency: 'USD', amount: 14.5 }],
  });
});

test('a backup holds the records and the settings, and nothing about the device', async () => {
  const database = await createTestDatabase({ vehicles: [buildVehicle()] });

  const backup = JSON.parse(await createBackupText(database, { settings: { lastBackupAt: 5 } }));

  expect(Object.keys(backup)).toEqual([
    ...['format', 'schemaVersion', 'createdAt', 'settings'],
    ...['vehicles', 'networks', 'savedLocations', 'trips', 'chargingStops'],
  ]);
  expect(backup.settings).not.toHaveProperty('lastBackupAt');
  expect(backup.networks).toEqual([]);
});

test('every setting but the time of the last backup is backed up', () => {
  const names = Object.keys(createDefaultSettings());

  expect(names.filter(name => !(name in SETTINGS_FIELDS))).toEqual(['lastBackupAt']);
});

test('a record that restore would refuse fails the backup', async () => {
  const database = await createTestDatabase({ trips: [buildTrip({ endAt: null })] });

  await expect(createBackupText(database)).rejects.toMatchObject({ code: 'BACKUP_INVALID' });
});

test('more records than the limit are refused before any is read', async () => {
  const counts = { vehicles: 1, networks: 0, savedLocations: 0, trips: 250_000, chargingStops: 0 };
  const executeQuery = jest.fn(async () => [counts]);

  await expect(createBackupText({ executeQuery })).rejects.toMatchObject({
    code: 'BACKUP_TOO_LARGE',
  });
  expect(executeQuery).toHaveBeenCalledTimes(1);
});

function reverseKeys(text) {
  return JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse()));
}

test.each([
  ['as it was written', text => text],
  ['with a byte order mark', text => `\uFEFF${text}`],
  ['with CRLF', text => text.replaceAll('\n', '\r\n')],
  ['on one line', text => JSON.stringify(JSON.parse(text))],
  ['indented with tabs', text => JSON.stringify(JSON.parse(text), null, '\t')],
  ['with its header last', reverseKeys],
])('a backup of schema version 1 restores whole %s', async (_, resave) => {
  const database = await createTestDatabase();
  const backup = JSON.parse(FIXTURE_TEXT);

  const { settings } = await restoreText(database, resave(FIXTURE_TEXT), { chunkLength: 500 });

  expect({ ...(await readStoredRecords(database)), settings }).toEqual({
    ...backup,
    format: undefined,
    schemaVersion: undefined,
    createdAt: undefined,
  });
});
