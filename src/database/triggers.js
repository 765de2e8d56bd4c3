import { TABLES } from './tables';
import { buildRecalculationSql, STOP_INPUT_COLUMNS, TRIP_INPUT_COLUMNS } from './tripFormulas';
import { WRITE_MODES } from './writeMode';

const NOW_MS = "CAST(ROUND((julianday('now') - 2440587.5) * 86400000) AS INTEGER)";
const WRITE_MODE = '(SELECT mode FROM WriteMode)';

/**
 * `updatedAt` always grows, so an edit wins over the version it replaced even on a slow clock.
 * The queue entry is replaced to get a new id, so a push in flight cannot acknowledge it.
 */
function buildSyncTrigger(table, { name, event, previousRow }) {
  return `CREATE TRIGGER ${table.name}${name} AFTER ${event} ON ${table.name}
    WHEN ${WRITE_MODE} <> '${WRITE_MODES.remote}'
    BEGIN
      UPDATE ${table.name} SET updatedAt = MAX(${NOW_MS}, ${previousRow}.updatedAt + 1)
      WHERE id = NEW.id AND ${WRITE_MODE} = '${WRITE_MODES.local}';

      DELETE FROM SyncQueue WHERE tableName = '${table.key}' AND recordId = NEW.id;

      INSERT INTO SyncQueue (tableName, recordId, op, queuedAt)
      VALUES (
        '${table.key}',
        NEW.id,
        CASE WHEN NEW.deletedAt IS NULL THEN 'upsert' ELSE 'delete' END,
        ${NOW_MS}
      );
    END`;
}

function buildSyncTriggers(table) {
  return [
    buildSyncTrigger(table, { name: 'QueueInsert', event: 'INSERT', previousRow: 'NEW' }),
    buildSyncTrigger(table, {
      name: 'QueueUpdate',
      event: `UPDATE OF ${table.editableColumns.join(', ')}`,
      previousRow: 'OLD',
    }),
  ];
}

const RECALCULATION_TRIGGERS = [
  `CREATE TRIGGER TripRecalculateInsert AFTER INSERT ON Trip
    BEGIN ${buildRecalculationSql('id = NEW.id')} END`,
  `CREATE TRIGGER TripRecalculateUpdate AFTER UPDATE OF ${TRIP_INPUT_COLUMNS.join(', ')} ON Trip
    BEGIN ${buildRecalculationSql('id = NEW.id')} END`,
  `CREATE TRIGGER StopRecalculateInsert AFTER INSERT ON ChargingStop WHEN NEW.tripId IS NOT NULL
    BEGIN ${buildRecalculationSql('id = NEW.tripId')} END`,
  `CREATE TRIGGER StopRecalculateUpdate
    AFTER UPDATE OF ${STOP_INPUT_COLUMNS.join(', ')} ON ChargingStop
    BEGIN ${buildRecalculationSql('id IN (OLD.tripId, NEW.tripId)')} END`,
  `CREATE TRIGGER StopRecalculateDelete AFTER DELETE ON ChargingStop WHEN OLD.tripId IS NOT NULL
    BEGIN ${buildRecalculationSql('id = OLD.tripId')} END`,
];

export const TRIGGERS = [
  ...Object.values(TABLES).flatMap(buildSyncTriggers),
  ...RECALCULATION_TRIGGERS,
];
