import { ApiError } from '../utils/ApiError.js';

const CURSOR_PATTERN = /^([0-9a-f-]{36})\.([0-9a-f-]{36})\.(\d{1,15})$/;

export function formatCursor({ epoch, accountId, version }) {
  return `${epoch}.${accountId}.${version}`;
}

/**
 * Returns the version in `cursor`. Throws 409 unless the cursor belongs to the history that ends
 * at `latestPosition`, since a version from any other history could skip rows.
 */
export function parseCursorVersion(cursor, latestPosition) {
  const match = CURSOR_PATTERN.exec(cursor);
  if (!match) {
    throw new ApiError(400, 'invalid_cursor', 'since is not a lastSyncAt value from this server.');
  }
  const [, epoch, accountId, versionText] = match;
  const version = Number(versionText);
  if (
    epoch !== latestPosition.epoch ||
    accountId !== latestPosition.accountId ||
    version > latestPosition.version
  ) {
    throw new ApiError(409, 'stale_cursor', 'since is stale. Push every row and pull without it.');
  }
  return version;
}
