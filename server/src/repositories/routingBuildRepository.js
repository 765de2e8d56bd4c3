export async function findActiveBuildName(database) {
  const { rows } = await database.query('SELECT name FROM active_routing_build');
  return rows[0]?.name;
}

export async function activateBuild(database, name) {
  await database.query(
    `INSERT INTO active_routing_build (name) VALUES ($1)
     ON CONFLICT (is_singleton) DO UPDATE SET name = excluded.name`,
    [name],
  );
}
