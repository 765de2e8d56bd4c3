import { randomBytes, randomInt } from 'node:crypto';
import { runInTransaction } from '../config/database.js';
import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS } from '../config/limits.js';
import { findOrCreateAccount } from '../repositories/accountRepository.js';
import {
  deleteCode,
  recordCodeAttempt,
  replaceCode,
} from '../repositories/signInCodeRepository.js';
import { deleteToken, findTokenAccountId, insertToken } from '../repositories/tokenRepository.js';
import { ApiError } from '../utils/ApiError.js';
import { computeHash } from '../utils/computeHash.js';

const CODE_DIGIT_COUNT = 6;
const TOKEN_BYTE_COUNT = 32;

export async function issueSignInCode(pool, mailer, email) {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  await replaceCode(pool, {
    email,
    codeHash: computeHash(code),
    lifetimeMinutes: CODE_LIFETIME_MINUTES,
  });
  await mailer.sendSignInCode({ email, code, lifetimeMinutes: CODE_LIFETIME_MINUTES });
}

/** Consumes the code and returns `{token, account}`. The first sign-in creates the account. */
export async function exchangeCodeForToken(pool, email, code) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const account = await runInTransaction(pool, async client => {
    const attempt = { email, codeHash: computeHash(code), maxAttempts: MAX_CODE_ATTEMPTS };
    if (!(await recordCodeAttempt(client, attempt))) {
      // Throwing here would roll the attempt count back.
      return null;
    }
    await deleteCode(client, email);
    const signedInAccount = await findOrCreateAccount(client, email);
    await insertToken(client, computeHash(token), signedInAccount.id);
    return signedInAccount;
  });
  if (!account) {
    throw new ApiError(400, 'invalid_code', 'The code is wrong, expired, used or out of attempts.');
  }
  return { token, account };
}

export function findAccountIdByToken(pool, token) {
  return findTokenAccountId(pool, computeHash(token));
}

export function revokeToken(pool, token) {
  return deleteToken(pool, computeHash(token));
}
