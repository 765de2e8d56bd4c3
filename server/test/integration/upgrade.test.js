import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { createDevice, submitCode } from '../helpers/accounts.js';
import { createItem } from '../helpers/syncItems.js';
import { useTestServer } from '../helpers/testServer.js';

function readFixture(fileName) {
  return readFileSync(new URL(`../fixtures/${fileName}`, import.meta.url), 'utf8');
}

const [DRIVER, FLEET] = JSON.parse(readFixture('database-1.0.json'));

/** A later version may add fields, so only those of `expectedItems` are compared. */
function assertItemsAreWhole(items, expectedItems) {
  assert.deepEqual(
    items,
    expectedItems.map((item, index) => ({ ...item, row: { ...items[index]?.row, ...item.row } })),
  );
}

describe('a migrated version 1.0 database', () => {
  const server = useTestServer({ dumpSql: readFixture('database-1.0.sql') });

  it('serves every row whole to a device that is still signed in', async () => {
    const { items } = await createDevice(server.url, DRIVER.token).pull();

    assertItemsAreWhole(items, DRIVER.items);
  });

  it("continues from a device's cursor", async () => {
    const device = createDevice(server.url, DRIVER.token);

    const { items } = await device.pull(DRIVER.cursorBeforeLastItem);

    assertItemsAreWhole(items, DRIVER.items.slice(-1));
  });

  it('orders a new row after the stored ones', async () => {
    const device = createDevice(server.url, FLEET.token);
    const trip = createItem('trips');

    await device.push(trip);

    assertItemsAreWhole((await device.pull()).items, [...FLEET.items, trip]);
  });

  it('signs in to the stored account with a pending code', async () => {
    const { body } = await submitCode(server, DRIVER.account.email, '123456').expect(201);

    assert.deepEqual(body.account, DRIVER.account);
  });
});
