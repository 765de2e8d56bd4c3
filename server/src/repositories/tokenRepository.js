export async function insertToken(database, tokenHash, accountId) {
  await database.query('INSERT INTO tokens (token_hash, account_id) VALUES ($1, $2)', [
    tokenHash,
    accountId,
  ]);
}

export async function findTokenAccountId(database, tokenHash) {
  const { rows } = await database.query('SELECT account_id FROM tokens WHERE token_hash = $1', [
    tokenHash,
  ]);
  return rows[0]?.account_id;
}

export async function deleteToken(database, tokenHash) {
  await database.query('DELETE FROM tokens WHERE token_hash = $1', [tokenHash]);
}
