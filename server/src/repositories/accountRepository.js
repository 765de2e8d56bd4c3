export async function findOrCreateAccount(database, email) {
  // DO NOTHING would return no row for an existing account.
  const { rows } = await database.query(
    `INSERT INTO accounts (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id, email`,
    [email],
  );
  return rows[0];
}

/** Deletes the account and, by cascade, its tokens and sync rows. */
export async function deleteAccount(database, accountId) {
  await database.query('DELETE FROM accounts WHERE id = $1', [accountId]);
}
