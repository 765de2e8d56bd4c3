import { v4 as createUuid } from 'uuid';

import AppError from '../../src/domain/AppError';
import { RECORD_FIELDS } from '../../src/domain/recordFields';
import { createFieldValidator } from '../../src/domain/recordValidation';

const MAX_PUSH_ITEM_COUNT = 500;

export function createHttpError(status, code) {
  return new AppError(code, `HTTP status ${status}`, { status });
}

function copyJson(value) {
  return JSON.parse(JSON.stringify(value));
}

function isSameJson(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

function findRejectionCode({ table, rowId, op, row }) {
  if (!RECORD_FIELDS[table]) {
    return 'unknown_table';
  }
  const { record } = createFieldValidator(RECORD_FIELDS[table])(row);
  const isValid =
    record &&
    Object.keys(row).every(name => isSameJson(row[name], record[name])) &&
    row.id === rowId &&
    !row.builtIn &&
    (op === 'upsert' || record.deletedAt !== null);
  return isValid ? null : 'invalid_row';
}

/** Returns whether a pull would bring the sender a row that differs from the pushed one. */
function storeItem(account, { table, rowId, row }) {
  const key = `${table}/${rowId}`;
  const storedRow = account.entries[key]?.row;
  const nullRow = Object.fromEntries(Object.keys(RECORD_FIELDS[table]).map(name => [name, null]));
  const mergedRow = { ...nullRow, ...storedRow, ...copyJson(row) };
  const version = ++account.version;
  if (isSameJson(mergedRow, storedRow)) {
    return false;
  }
  const isNewer = !storedRow || row.updatedAt > storedRow.updatedAt;
  account.entries[key] = { table, version, row: isNewer ? mergedRow : storedRow };
  return !isSameJson(account.entries[key].row, { ...nullRow, ...row });
}

function createPulledItem({ table, row }) {
  const op = row.deletedAt === null ? 'upsert' : 'delete';
  return { table, rowId: row.id, op, row: copyJson(row) };
}

/**
 * The account and sync endpoints in memory. `createApi(tokenStorage)` returns the matching part of
 * the API client. The contract suite runs the same tests on this and on the real server.
 */
export function createFakeServer({ pageSize = 500 } = {}) {
  const codesByEmail = new Map();
  const emailsByToken = new Map();
  let accountsByEmail = {};
  let epoch = createUuid();
  let nextCode = 100_000;

  function createToken({ email: typedEmail, code }) {
    const email = typedEmail.toLowerCase();
    if (codesByEmail.get(email) !== code) {
      throw createHttpError(400, 'invalid_code');
    }
    codesByEmail.delete(email);
    accountsByEmail[email] ??= { id: createUuid(), email, version: 0, entries: {} };
    const token = createUuid();
    emailsByToken.set(token, email);
    return { token, account: { id: accountsByEmail[email].id, email } };
  }

  function deleteAccount({ email }) {
    delete accountsByEmail[email];
    emailsByToken.forEach(
      (tokenEmail, token) => tokenEmail === email && emailsByToken.delete(token),
    );
  }

  function formatCursor(account, version) {
    return `${epoch}.${account.id}.${version}`;
  }

  function pushItems(account, items) {
    if (items.length > MAX_PUSH_ITEM_COUNT) {
      throw createHttpError(400, 'invalid_request');
    }
    const from = formatCursor(account, account.version);
    const rejectedItems = [];
    let hasDifferentRow = false;
    for (const item of items) {
      const code = findRejectionCode(item);
      if (code) {
        rejectedItems.push({ table: item.table, rowId: item.rowId, code, message: code });
      } else if (storeItem(account, item)) {
        hasDifferentRow = true;
      }
    }
    const to = formatCursor(account, account.version);
    return { rejectedItems, skippableRange: hasDifferentRow ? null : { from, to } };
  }

  function pullItems(account, since = formatCursor(account, 0), { limit = pageSize } = {}) {
    const [cursorEpoch, accountId, version] = since.split('.');
    if (version === undefined) {
      throw createHttpError(400, 'invalid_cursor');
    }
    if (cursorEpoch !== epoch || accountId !== account.id) {
      throw createHttpError(409, 'stale_cursor');
    }
    const entries = Object.values(account.entries)
      .filter(entry => entry.version > Number(version))
      .sort((first, second) => first.version - second.version);
    const pageEntries = entries.slice(0, Math.min(limit, pageSize));
    return {
      items: pageEntries.map(createPulledItem),
      lastSyncAt: formatCursor(account, pageEntries.at(-1)?.version ?? version),
      hasMore: entries.length > pageEntries.length,
    };
  }

  function createApi(tokenStorage) {
    function requireAccount(handleRequest) {
      return async (...parameters) => {
        const token = await tokenStorage.getToken();
        if (!emailsByToken.has(token)) {
          throw createHttpError(401, 'unauthorized');
        }
        return handleRequest(accountsByEmail[emailsByToken.get(token)], ...parameters);
      };
    }

    return {
      requestCode: async ({ email }) => {
        codesByEmail.set(email.toLowerCase(), String(nextCode++));
      },
      createToken: async credentials => createToken(credentials),
      deleteToken: requireAccount(async () => emailsByToken.delete(await tokenStorage.getToken())),
      deleteAccount: requireAccount(deleteAccount),
      pushItems: requireAccount(pushItems),
      pullItems: requireAccount(pullItems),
    };
  }

  function rotateEpoch() {
    epoch = createUuid();
  }

  return {
    createApi,
    rotateEpoch,
    readCode: email => codesByEmail.get(email.toLowerCase()),
    revokeAllTokens: () => emailsByToken.clear(),
    listRows: email => Object.values(accountsByEmail[email].entries).map(entry => entry.row),
    createBackup: () => copyJson(accountsByEmail),
    restoreBackup(backup) {
      accountsByEmail = copyJson(backup);
      rotateEpoch();
    },
  };
}
