import fc from 'fast-check';

import { getRecord, insertRecord, updateRecord } from '../../../src/database/records';
import { TABLES } from '../../../src/database/tables';
import AppError from '../../../src/domain/AppError';
import { createTestDatabase, listQueueEntries } from '../../../test/database';
import { buildStop, buildTrip, buildVehicle } from '../../../test/factories';
import { closeTestDatabases } from '../../../test/sqlite';
import { createDevice, readAllRecords } from '../../../test/sync/devices';
import { createFakeServer } from '../../../test/sync/fakeServer';

const RUN_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 15);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 2000;
const START_TIME = Date.UTC(2026, 0, 1);
const DAY_MS = 86_400_000;

// `value` is unique to each write, so that any two writes differ.
const TABLE_MODELS = {
  vehicles: { buildRecord: buildVehicle, getChanges: value => ({ name: `Car ${value}` }) },
  trips: { buildRecord: buildTrip, getChanges: value => ({ endOdometer: 1000 + value }) },
  chargingStops: {
    buildRecord: buildStop,
    getChanges: (value, { trips }) => ({ kwh: value, tripId: trips[value % 3]?.id ?? null }),
  },
};

const editArbitrary = fc.record({
  kind: fc.constantFrom('create', 'update', 'update', 'toggleDeletion'),
  tableKey: fc.constantFrom(...Object.keys(TABLE_MODELS)),
  recordIndex: fc.nat(2),
  // Steps of 0 and 1 ms produce ties.
  elapsedMs: fc.constantFrom(0, 0, 1, 60_000),
});

const requestArbitrary = fc.record({
  fault: fc.constantFrom(null, null, null, 'lostRequest', 'lostResponse', 'delayedRequest'),
  concurrentEdit: fc.option(editArbitrary, { freq: 2 }),
});

const stepArbitrary = fc.tuple(
  fc.nat(2),
  fc.oneof(
    { weight: 8, arbitrary: fc.record({ edit: editArbitrary }) },
    { weight: 6, arbitrary: fc.record({ requests: fc.array(requestArbitrary, { maxLength: 4 }) }) },
    { weight: 1, arbitrary: fc.record({ event: fc.constantFrom('backUp', 'restore', 'deliver') }) },
  ),
);

const skewArbitrary = fc.constantFrom(0, 0, 1, -DAY_MS, DAY_MS, -3650 * DAY_MS);

async function createSimulation(clockSkews) {
  const server = createFakeServer({ pageSize: 3 });
  const devices = [];
  for (const clockSkewMs of clockSkews) {
    const device = await createDevice(server, await createTestDatabase());
    devices.push(Object.assign(device, { clockSkewMs }));
  }
  const backup = server.createBackup();
  return { server, devices, backup, time: START_TIME, writes: [], delayedRequests: [] };
}

async function applyEdit(simulation, { database, clockSkewMs }, edit) {
  const table = TABLES[edit.tableKey];
  const { buildRecord, getChanges } = TABLE_MODELS[edit.tableKey];
  const records = await readAllRecords(database);
  // Ids are sequential, so that a seed always selects the same records.
  const value = simulation.writes.length + 1;
  const newId = `00000000-0000-4000-8000-${String(value).padStart(12, '0')}`;
  const record = edit.kind === 'create' ? null : records[edit.tableKey][edit.recordIndex];
  const changes = { ...getChanges(value, records), id: record?.id ?? newId };

  simulation.time += edit.elapsedMs;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(simulation.time + clockSkewMs);
  if (record && edit.kind === 'toggleDeletion') {
    changes.deletedAt = record.deletedAt ? null : Date.now();
  }
  await (record
    ? updateRecord(database, table, changes)
    : insertRecord(database, table, buildRecord(changes)));
  clock.mockRestore();
  simulation.writes.push({ table, record: await getRecord(database, table, changes.id) });
}

/** Runs a sync whose successive requests behave as `requests` says, and then reliably. */
async function syncWithFaults(simulation, device, requests) {
  const remainingRequests = [...requests];
  const wrapMethod = method => async argument => {
    const { fault, concurrentEdit } = remainingRequests.shift() ?? {};
    const sendRequest = () => device.api[method](argument);
    if (fault === 'delayedRequest' && method === 'pushItems') {
      simulation.delayedRequests.push(sendRequest);
    }
    const response = !fault || fault === 'lostResponse' ? await sendRequest() : null;
    if (concurrentEdit) {
      await applyEdit(simulation, device, concurrentEdit);
    }
    if (fault) {
      throw new AppError('TIMEOUT', fault);
    }
    return response;
  };
  const api = { pushItems: wrapMethod('pushItems'), pullItems: wrapMethod('pullItems') };
  await device.sync({ api }).catch(error => expect(error.code).toBe('TIMEOUT'));
}

async function applyStep(simulation, [deviceIndex, { edit, requests, event }]) {
  const { server, devices, delayedRequests } = simulation;
  if (edit) {
    await applyEdit(simulation, devices[deviceIndex], edit);
  } else if (requests) {
    await syncWithFaults(simulation, devices[deviceIndex], requests);
  } else if (event === 'backUp') {
    simulation.backup = server.createBackup();
  } else if (event === 'restore') {
    server.restoreBackup(simulation.backup);
  } else {
    await Promise.all(delayedRequests.splice(0).map(sendRequest => sendRequest()));
  }
}

async function expectNewestWrites({ writes, devices: [{ database }] }) {
  const getFields = (table, record) => table.columns.map(column => record?.[column]);
  for (const { table, record } of writes) {
    const versions = writes.map(write => write.record).filter(({ id }) => id === record.id);
    const newestTime = Math.max(...versions.map(version => version.updatedAt));
    const newestVersions = versions.filter(version => version.updatedAt === newestTime);
    expect(newestVersions.map(version => getFields(table, version))).toContainEqual(
      getFields(table, await getRecord(database, table, record.id)),
    );
  }
}

async function runScenario(clockSkews, steps) {
  const simulation = await createSimulation(clockSkews);
  const { devices } = simulation;
  for (const step of steps) {
    await applyStep(simulation, step);
  }
  // The first round delivers every queue, and the second every other device's rows.
  for (const device of [...devices, ...devices]) {
    await device.sync();
  }

  const expectedRecords = await readAllRecords(devices[0].database);
  for (const { database } of devices) {
    expect(await readAllRecords(database)).toEqual(expectedRecords);
    expect(await listQueueEntries(database)).toEqual([]);
  }
  await expectNewestWrites(simulation);
}

test(
  'three devices converge on the newest write of each record',
  async () => {
    const property = fc.asyncProperty(
      fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary),
      fc.array(stepArbitrary, { minLength: 20, maxLength: 70, size: 'max' }),
      runScenario,
    );
    await fc.assert(property.afterEach(closeTestDatabases), { seed: 1, numRuns: RUN_COUNT });
  },
  TIMEOUT_MS,
);
