import { findAccountIdByToken } from '../services/authService.js';
import { createUnauthorizedError } from '../utils/ApiError.js';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Returns a middleware that sets `request.auth` to `{accountId, token}`, or answers 401. */
export function createAuthenticator(pool) {
  return async function authenticate(request, _response, next) {
    const token = request.get('Authorization')?.match(BEARER_PATTERN)?.[1];
    const accountId = token && (await findAccountIdByToken(pool, token));
    if (!accountId) {
      throw createUnauthorizedError();
    }
    request.auth = { accountId, token };
    next();
  };
}
