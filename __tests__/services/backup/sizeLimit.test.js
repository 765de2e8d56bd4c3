import { createTestDatabase } from '../../../test/database';
import { createBackupText } from '../../../test/exports';
import { buildTrip } from '../../../test/factories';

// The real limit takes 160 MB of records to reach.
jest.mock('../../../src/domain/backupFormat', () => ({
  ...jest.requireActual('../../../src/domain/backupFormat'),
  MAX_BACKUP_BYTES: 5000,
}));

async function backUpNotes(notes) {
  return createBackupText(await createTestDatabase({ trips: [buildTrip({ notes })] }));
}

test('a backup under the size limit is written', async () => {
  expect(JSON.parse(await backUpNotes('e'.repeat(2000))).trips).toHaveLength(1);
});

test('a backup with fewer characters but more bytes than the limit is refused', async () => {
  await expect(backUpNotes('€'.repeat(2000))).rejects.toMatchObject({ code: 'BACKUP_TOO_LARGE' });
});
