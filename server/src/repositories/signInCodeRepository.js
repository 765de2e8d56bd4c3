export async function replaceCode(database, { email, codeHash, lifetimeMinutes }) {
  await database.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, codeHash, lifetimeMinutes],
  );
}

/**
 * Counts one attempt and returns whether `codeHash` matches a usable code. The row lock makes
 * concurrent attempts wait for the caller's transaction.
 */
export async function recordCodeAttempt(database, { email, codeHash, maxAttempts }) {
  const { rows } = await database.query(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > now() AND attempt_count < $3
     RETURNING code_hash = $2 AS is_match`,
    [email, codeHash, maxAttempts],
  );
  return rows[0]?.is_match === true;
}

export async function deleteCode(database, email) {
  await database.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
}

export async function deleteExpiredCodes(database) {
  await database.query('DELETE FROM sign_in_codes WHERE expires_at <= now()');
}
