export async function findVinPatterns(database, wmi, year) {
  const { rows } = await database.query(
    `SELECT pattern, make, model
     FROM vin_patterns
     WHERE wmi = $1 AND first_year <= $2 AND (last_year IS NULL OR last_year >= $2)`,
    [wmi, year],
  );
  return rows;
}
