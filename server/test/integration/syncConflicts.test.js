import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { signIn } from '../helpers/accounts.js';
import { createItem, editItem } from '../helpers/syncItems.js';
import { useTestServer } from '../helpers/testServer.js';

describe('sync conflicts', () => {
  const server = useTestServer();
  const vehicle = createItem('vehicles', { name: 'Stored', updatedAt: 1000 });
  let device;
  let cursor;

  beforeEach(async () => {
    device = await signIn(server);
    await device.push(vehicle);
    cursor = (await device.pull()).lastSyncAt;
  });

  it('accepts a strictly newer row', async () => {
    const newerVehicle = editItem(vehicle, { name: 'Newer', updatedAt: 1001 });

    await device.push(newerVehicle);

    assert.deepEqual(await device.pullRows(cursor), [newerVehicle.row]);
  });

  it('compares updatedAt as a number', async () => {
    await device.push(editItem(vehicle, { name: 'Older', updatedAt: 999 }));

    assert.deepEqual(await device.pullRows(), [vehicle.row]);
  });

  it('returns the stored row again to the sender of an older one', async () => {
    const rejectedItems = await device.push(editItem(vehicle, { name: 'Older', updatedAt: 500 }));

    assert.deepEqual(rejectedItems, []);
    assert.deepEqual(await device.pullRows(cursor), [vehicle.row]);
  });

  it('returns the stored row again when updatedAt is equal and the content differs', async () => {
    await device.push(editItem(vehicle, { name: 'Tie' }));

    assert.deepEqual(await device.pullRows(cursor), [vehicle.row]);
  });

  it('treats a subset of the stored connectors as different content', async () => {
    await device.push(editItem(vehicle, { connectors: ['CCS'] }));

    assert.deepEqual(await device.pullRows(cursor), [vehicle.row]);
  });

  it('changes nothing when a push is retried', async () => {
    await device.push(vehicle);

    assert.deepEqual(await device.pullRows(cursor), []);
  });

  it('delivers an edit that is older than everything behind the cursor', async () => {
    const oldTrip = createItem('trips', { updatedAt: 1 });

    await device.push(oldTrip);

    assert.deepEqual(await device.pullRows(cursor), [oldTrip.row]);
  });

  it('accepts an edit one millisecond after a write from a clock far in the future', async () => {
    const laterEdit = editItem(vehicle, { name: 'Later', updatedAt: 4_102_444_800_001 });
    await device.push(editItem(vehicle, { updatedAt: 4_102_444_800_000 }));

    await device.push(laterEdit);

    assert.deepEqual(await device.pullRows(cursor), [laterEdit.row]);
  });

  it('stores the newest copy when a batch repeats a row', async () => {
    const edits = [2000, 4000, 3000].map(updatedAt => editItem(vehicle, { updatedAt }));

    await device.push(...edits);

    assert.deepEqual(await device.pullRows(cursor), [edits[1].row]);
  });

  it('keeps rows of different tables with the same id apart', async () => {
    const trip = createItem('trips', { id: vehicle.rowId, updatedAt: 2000 });

    await device.push(trip);

    assert.deepEqual(await device.pullRows(), [vehicle.row, trip.row]);
  });

  it('delivers a deletion as a tombstone with the whole row', async () => {
    const row = { ...vehicle.row, updatedAt: 2000, deletedAt: 2000 };

    await device.push(editItem(vehicle, row));

    const { items } = await device.pull(cursor);
    assert.deepEqual(items, [{ table: 'vehicles', rowId: vehicle.rowId, op: 'delete', row }]);
  });

  it('keeps a row deleted when an older edit arrives', async () => {
    const tombstone = editItem(vehicle, { updatedAt: 3000, deletedAt: 3000 });
    await device.push(tombstone);

    await device.push(editItem(vehicle, { name: 'Offline edit', updatedAt: 2000 }));

    assert.deepEqual(await device.pullRows(cursor), [tombstone.row]);
  });

  it('restores a deleted row from a newer write', async () => {
    const restoredVehicle = editItem(vehicle, { updatedAt: 3000 });
    await device.push(editItem(vehicle, { updatedAt: 2000, deletedAt: 2000 }));

    await device.push(restoredVehicle);

    assert.deepEqual((await device.pull(cursor)).items, [restoredVehicle]);
  });

  it('keeps a field that a newer row omits', async () => {
    await device.push(editItem(vehicle, { make: undefined, updatedAt: 2000 }));

    assert.deepEqual(await device.pullRows(cursor), [{ ...vehicle.row, updatedAt: 2000 }]);
  });

  it('clears a field that a newer row sets to null', async () => {
    const editedVehicle = editItem(vehicle, { make: null, updatedAt: 2000 });

    await device.push(editedVehicle);

    assert.deepEqual(await device.pullRows(cursor), [editedVehicle.row]);
  });
});
