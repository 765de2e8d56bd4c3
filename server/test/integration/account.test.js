import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { signIn } from '../helpers/accounts.js';
import { assertError } from '../helpers/assertError.js';
import { holdLocks, waitForBlockedQueries } from '../helpers/locks.js';
import { createItem, createItems, editItem } from '../helpers/syncItems.js';
import { useTestServer } from '../helpers/testServer.js';

const PROTECTED_ENDPOINTS = [
  ['get', '/sync/pull'],
  ['post', '/sync/push'],
  ['delete', '/auth/tokens/current'],
  ['delete', '/account'],
];

describe('accounts', () => {
  const server = useTestServer();

  describe('bearer tokens', () => {
    for (const [method, path] of PROTECTED_ENDPOINTS) {
      it(`refuses ${method.toUpperCase()} ${path} without a token`, async () => {
        await assertError(server.api[method](path), 401, 'unauthorized');
      });
    }

    it('refuses an unknown token', async () => {
      const request = server.api.get('/sync/pull').auth('unknown', { type: 'bearer' });

      await assertError(request, 401, 'unauthorized');
    });

    it('refuses a token after its sign-out', async () => {
      const device = await signIn(server);

      await device.api.delete('/auth/tokens/current').expect(204);

      await assertError(device.api.get('/sync/pull'), 401, 'unauthorized');
    });

    it('keeps other devices signed in after a sign-out', async () => {
      const firstDevice = await signIn(server);
      const secondDevice = await signIn(server, firstDevice.account.email);

      await firstDevice.api.delete('/auth/tokens/current').expect(204);

      await secondDevice.api.get('/sync/pull').expect(200);
    });
  });

  describe('isolation', () => {
    it("does not return another account's rows", async () => {
      const [owner, otherUser] = await Promise.all([signIn(server), signIn(server)]);

      await owner.push(createItem('trips'));

      assert.deepEqual(await otherUser.pullRows(), []);
    });

    it('keeps rows with the same id apart', async () => {
      const [owner, otherUser] = await Promise.all([signIn(server), signIn(server)]);
      const trip = createItem('trips', { notes: 'Private' });
      const otherTrip = editItem(trip, { notes: undefined, updatedAt: 2000, deletedAt: 2000 });

      await owner.push(trip);
      await otherUser.push(otherTrip);

      assert.deepEqual(await owner.pullRows(), [trip.row]);
      assert.deepEqual(await otherUser.pullRows(), [{ ...otherTrip.row, notes: null }]);
    });

    it("refuses another account's cursor", async () => {
      const [owner, otherUser] = await Promise.all([signIn(server), signIn(server)]);
      const { lastSyncAt: since } = await owner.pull();

      await assertError(otherUser.api.get('/sync/pull').query({ since }), 409, 'stale_cursor');
    });
  });

  describe('deletion', () => {
    it('erases the account, its rows and all its tokens', async () => {
      const device = await signIn(server);
      await signIn(server, device.account.email);
      await device.push(createItem('trips'));

      await device.api.delete('/account').expect(204);

      const { rowCount } = await server.pool.query(
        `SELECT FROM accounts WHERE id = $1
         UNION ALL SELECT FROM tokens WHERE account_id = $1
         UNION ALL SELECT FROM sync_rows WHERE account_id = $1`,
        [device.account.id],
      );
      assert.equal(rowCount, 0);
    });

    it("keeps other accounts' rows", async () => {
      const [device, otherUser] = await Promise.all([signIn(server), signIn(server)]);
      const trip = createItem('trips');
      await otherUser.push(trip);

      await device.api.delete('/account').expect(204);

      assert.deepEqual(await otherUser.pullRows(), [trip.row]);
    });

    it('refuses the old cursor on a new account with the same address', async () => {
      const oldDevice = await signIn(server);
      await oldDevice.push(...createItems(2, 'trips'));
      const { lastSyncAt: since } = await oldDevice.pull();
      await oldDevice.api.delete('/account').expect(204);

      const newDevice = await signIn(server, oldDevice.account.email);
      await newDevice.push(...createItems(3, 'trips'));

      await assertError(newDevice.api.get('/sync/pull').query({ since }), 409, 'stale_cursor');
    });

    it('does not acknowledge a push that overlaps the deletion', async context => {
      const { api, account } = await signIn(server);
      const deleteSql = 'DELETE FROM accounts WHERE id = $1';
      const commitDeletion = await holdLocks(context, server, deleteSql, [account.id]);

      await Promise.all([
        assertError(
          api.post('/sync/push').send({ items: [createItem('trips')] }),
          401,
          'unauthorized',
        ),
        waitForBlockedQueries(server, 1).then(commitDeletion),
      ]);
    });
  });
});
