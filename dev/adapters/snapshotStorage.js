const DATABASE_NAME = 'preview';
const STORE_NAME = 'snapshots';

function openIndexedDatabase() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Keeps the bytes of one SQLite file in IndexedDB, under `key`. */
export async function openSnapshotStorage(key) {
  const indexedDatabase = await openIndexedDatabase();

  function runTransaction(mode, createRequest) {
    return new Promise((resolve, reject) => {
      const transaction = indexedDatabase.transaction(STORE_NAME, mode, { durability: 'relaxed' });
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    readSnapshot: () => runTransaction('readonly', store => store.get(key)),
    writeSnapshot: bytes => runTransaction('readwrite', store => store.put(bytes, key)),
  };
}
