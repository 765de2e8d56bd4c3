const CREATE_TABLE = { sql: 'CREATE TABLE note (id INTEGER PRIMARY KEY, text TEXT NOT NULL)' };

let nativeModule;
let database;

function buildInsert(text) {
  return { sql: 'INSERT INTO note (text) VALUES (?)', parameters: [text] };
}

function failNextOpen() {
  nativeModule.open.mockImplementationOnce((options, onSuccess, onError) => onError('corrupt'));
}

beforeEach(async () => {
  // The library keeps its open connections in module state.
  jest.resetModules();
  nativeModule = await require('../../test/native/fakeSqliteModule').installFakeSqliteModule();
  database = require('../../src/native/database').createDatabase();
});

describe('opening', () => {
  it('waits for the first use', () => {
    expect(nativeModule.open).not.toHaveBeenCalled();
  });

  it('happens once for concurrent queries', async () => {
    await Promise.all([database.executeQuery('SELECT 1'), database.executeQuery('SELECT 2')]);

    expect(nativeModule.open).toHaveBeenCalledTimes(1);
  });

  it('uses the iOS directory that device backups include', async () => {
    await database.executeQuery('SELECT 1');

    expect(nativeModule.open.mock.calls[0][0]).toMatchObject({ dblocation: 'libs' });
  });

  it('rejects the query when it fails', async () => {
    failNextOpen();

    await expect(database.executeQuery('SELECT 1')).rejects.toThrow('Could not open database');
  });

  it('is tried again by the call after a failure', async () => {
    failNextOpen();
    await Promise.allSettled([database.executeQuery('SELECT 1')]);

    expect(await database.executeQuery('SELECT 7 AS value')).toEqual([{ value: 7 }]);
  });
});

describe('executeQuery', () => {
  it('returns the matching rows as objects', async () => {
    await database.executeBatch([CREATE_TABLE, buildInsert('first'), buildInsert('second')]);

    const rows = await database.executeQuery('SELECT * FROM note WHERE text = ?', ['second']);

    expect(rows).toEqual([{ id: 2, text: 'second' }]);
  });

  it('rejects with an Error that has the message of SQLite', async () => {
    await expect(database.executeQuery('SELECT * FROM missing')).rejects.toStrictEqual(
      new Error('no such table: missing'),
    );
  });
});

describe('executeBatch', () => {
  beforeEach(() => database.executeBatch([CREATE_TABLE]));

  it('rejects with an Error that has the message of the failed statement', async () => {
    await expect(database.executeBatch([buildInsert(null)])).rejects.toStrictEqual(
      new Error('NOT NULL constraint failed: note.text'),
    );
  });

  it('rolls back every statement when one fails', async () => {
    const statements = [buildInsert('before'), buildInsert(null), buildInsert('after')];

    await Promise.allSettled([database.executeBatch(statements)]);

    expect(await database.executeQuery('SELECT * FROM note')).toEqual([]);
  });

  it('hides uncommitted rows from a concurrent query', async () => {
    const [, query] = await Promise.allSettled([
      database.executeBatch([buildInsert('uncommitted'), buildInsert(null)]),
      database.executeQuery('SELECT * FROM note'),
    ]);

    expect(query.value).toEqual([]);
  });

  it('resolves for an empty list', async () => {
    await expect(database.executeBatch([])).resolves.toBeUndefined();
  });
});
