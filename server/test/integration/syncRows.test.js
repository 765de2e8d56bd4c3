import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { signIn } from '../helpers/accounts.js';
import { createItem, createItems, SYNC_TABLES } from '../helpers/syncItems.js';
import { useTestServer } from '../helpers/testServer.js';

const ACCEPTED_ROWS = [
  ['quotes, backslashes and SQL as text', 'trips', { notes: `'); DROP TABLE x; -- "\\u0000" $1` }],
  ['emoji and right-to-left text', 'trips', { title: '🔌 رحلة 旅行\n\t' }],
  ['a negative cost', 'chargingStops', { cost: -1.38 }],
  ['a stop of 0 kWh', 'chargingStops', { kwh: 0 }],
  ['every digit of a double', 'chargingStops', { cost: 0.1 + 0.2, odometer: 1e21, kwh: 5e-324 }],
  ['an empty connector list', 'vehicles', { connectors: [] }],
];

const REJECTED_ROWS = [
  ['a NUL character', 'trips', { notes: 'a\0b' }, 'notes'],
  ['a lone high surrogate', 'trips', { title: 'a\ud83d' }, 'title'],
  ['a lone low surrogate', 'networks', { name: '\udd0cb' }, 'name'],
  ['a name of 201 characters', 'vehicles', { name: 'x'.repeat(201) }, 'name'],
  ['notes of 2,001 characters', 'chargingStops', { notes: 'x'.repeat(2001) }, 'notes'],
  ['a missing required field', 'trips', { batteryKwh: undefined }, 'batteryKwh'],
  ['null in a required field', 'chargingStops', { kwh: null }, 'kwh'],
  ['an unknown field', 'trips', { distance: 150 }, 'distance'],
  ['an id that is not a UUID', 'trips', { id: 'trip-1' }, 'id'],
  ['an upper-case UUID', 'trips', { id: '7D0C1C9E-5B0A-4F43-9D55-0C6F1F6F2A01' }, 'id'],
  ['a fractional instant', 'trips', { updatedAt: 1.5 }, 'updatedAt'],
  ['an instant beyond the range of Date', 'trips', { updatedAt: 1e19 }, 'updatedAt'],
  ['a number as a string', 'chargingStops', { kwh: '50' }, 'kwh'],
  ['a boolean as a number', 'vehicles', { archived: 0 }, 'archived'],
  ['a percentage above 100', 'trips', { endBatteryPct: 101 }, 'endBatteryPct'],
  ['a battery of 0 kWh', 'vehicles', { batteryKwh: 0 }, 'batteryKwh'],
  ['a lower-case currency', 'savedLocations', { currency: 'usd' }, 'currency'],
  ['minute 1440', 'savedLocations', { offPeakEndMinute: 1440 }, 'offPeakEndMinute'],
  ['an unknown connector', 'vehicles', { connectors: ['Schuko'] }, 'connectors'],
  ['a built-in network', 'networks', { builtIn: true }, 'builtIn'],
];

describe('pushed rows', () => {
  const server = useTestServer();
  let device;

  beforeEach(async () => {
    device = await signIn(server);
  });

  async function assertRoundTrip(items) {
    assert.deepEqual(await device.push(...items), []);
    assert.deepEqual((await device.pull()).items, items);
  }

  async function assertRejection(item, expectedCode, expectedMessagePattern) {
    const [{ message, ...rejection }] = await device.push(item);
    assert.deepEqual(rejection, { table: item.table, rowId: item.rowId, code: expectedCode });
    assert.match(message, expectedMessagePattern);
  }

  it('returns a row of every table unchanged', async () => {
    await assertRoundTrip(SYNC_TABLES.map(table => createItem(table)));
  });

  it('accepts an empty batch', async () => {
    await assertRoundTrip([]);
  });

  for (const [description, table, fields] of ACCEPTED_ROWS) {
    it(`preserves ${description}`, async () => {
      await assertRoundTrip([createItem(table, fields)]);
    });
  }

  it('accepts a full batch of the longest rows', async () => {
    // JSON encodes a control character in six bytes, more than any other character.
    const text = '\u0001'.repeat(200);
    const notes = '\u0001'.repeat(2000);
    const fields = { title: text, startAddress: text, endAddress: text, notes };

    await assertRoundTrip(createItems(500, 'trips', fields));
  });

  it('returns null for an optional field that no push has supplied', async () => {
    const network = createItem('networks', { externalOperatorId: undefined, deletedAt: undefined });

    await device.push(network);

    const row = { ...network.row, externalOperatorId: null, deletedAt: null };
    assert.deepEqual((await device.pull()).items, [{ ...network, op: 'upsert', row }]);
  });

  it('stores the valid rows of a batch that holds an invalid one', async () => {
    const [firstTrip, lastTrip] = createItems(2, 'trips');

    await device.push(firstTrip, createItem('trips', { notes: '\0' }), lastTrip);

    assert.deepEqual(await device.pullRows(), [firstTrip.row, lastTrip.row]);
  });

  for (const [description, table, fields, fieldName] of REJECTED_ROWS) {
    it(`rejects ${description} and names the field`, async () => {
      const fieldPattern = new RegExp(`\\b${fieldName}\\b`);

      await assertRejection(createItem(table, fields), 'invalid_row', fieldPattern);
    });
  }

  it('rejects an unknown table', async () => {
    const item = { ...createItem('trips'), table: 'constructor' };

    await assertRejection(item, 'unknown_table', /vehicles, trips/);
  });

  it('rejects a rowId that differs from the id of its row', async () => {
    await assertRejection({ ...createItem('trips'), rowId: 'other' }, 'invalid_row', /rowId/);
  });

  it('rejects a deletion without deletedAt', async () => {
    await assertRejection({ ...createItem('trips'), op: 'delete' }, 'invalid_row', /deletedAt/);
  });
});
