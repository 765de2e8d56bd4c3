import initSqlJs from 'sql.js';

import { createPersistentDatabase } from '../../dev/adapters/persistentDatabase';

let sqlJs;
let snapshots;
let database;

function executeStatements(...statements) {
  return database.executeBatch(statements.map(sql => ({ sql })));
}

function readSavedTitles() {
  return new sqlJs.Database(snapshots.at(-1)).exec('SELECT title FROM Trip')[0].values.flat();
}

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

beforeEach(async () => {
  jest.useFakeTimers();
  snapshots = [];
  database = createPersistentDatabase({
    sqlJs,
    connection: new sqlJs.Database(),
    writeSnapshot: async bytes => snapshots.push(bytes),
  });
  await executeStatements('CREATE TABLE Trip (title TEXT)');
  snapshots.length = 0;
});

afterEach(() => {
  jest.useRealTimers();
});

test('a write is saved before it resolves', async () => {
  await executeStatements("INSERT INTO Trip VALUES ('Coast weekend')");

  expect(readSavedTitles()).toEqual(['Coast weekend']);
});

describe('while a temporary table exists', () => {
  beforeEach(async () => {
    await executeStatements('CREATE TEMP TABLE Staging (title TEXT)');
    await executeStatements("INSERT INTO Staging VALUES ('Imported')");
    await executeStatements("INSERT INTO Trip VALUES ('Logged')");
  });

  test('consecutive batches are saved once, when they pause', async () => {
    await jest.runAllTimersAsync();

    expect(snapshots).toHaveLength(1);
    expect(readSavedTitles()).toEqual(['Logged']);
  });

  test('saving keeps its rows', async () => {
    await jest.runAllTimersAsync();

    expect(await database.executeQuery('SELECT title FROM Staging')).toEqual([
      { title: 'Imported' },
    ]);
  });
});
