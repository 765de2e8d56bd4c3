import { joinConditions } from './filters';
import { queryRecords } from './records';
import { clampPeriod, getMonthPeriod } from '../domain/periods';

export const PAGE_SIZE = 50;

/**
 * Returns up to `pageSize` records, newest first, after the `{ startAt, id }` in `cursor`.
 * Keyset paging costs the same at any depth. `nextCursor` is null on the last page.
 */
export async function queryPage(
  database,
  table,
  { selectSql, condition, cursor, pageSize = PAGE_SIZE },
) {
  const { sql, parameters } = joinConditions([
    cursor && {
      sql: `${table.name}.startAt <= ? AND (${table.name}.startAt < ? OR ${table.name}.id < ?)`,
      parameters: [cursor.startAt, cursor.startAt, cursor.id],
    },
    condition,
  ]);
  const records = await queryRecords(
    database,
    table,
    `${selectSql} WHERE ${sql}
    ORDER BY ${table.name}.startAt DESC, ${table.name}.id DESC LIMIT ${pageSize + 1}`,
    parameters,
  );
  const lastRecord = records[pageSize - 1];
  return {
    records: records.slice(0, pageSize),
    nextCursor:
      records.length > pageSize ? { startAt: lastRecord.startAt, id: lastRecord.id } : null,
  };
}

/** Adds `monthTotals`, by month start: the totals under `filter` of each month on `page`. */
export async function addMonthTotals(page, filter, getTotals) {
  const monthStarts = new Set(page.records.map(record => getMonthPeriod(record.startAt).from));
  const entries = await Promise.all(
    [...monthStarts].map(async monthStart => [
      monthStart,
      await getTotals({ ...filter, ...clampPeriod(getMonthPeriod(monthStart), filter) }),
    ]),
  );
  return { ...page, monthTotals: Object.fromEntries(entries) };
}
