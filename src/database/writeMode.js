/** How the triggers treat a write to a synced table. */
export const WRITE_MODES = {
  /** Sets a new `updatedAt` and queues the record. This is the default. */
  local: 'local',
  /** Keeps `updatedAt` as written and queues the record. */
  preserveTimestamp: 'preserveTimestamp',
  /** Keeps `updatedAt` as written and does not queue the record. */
  remote: 'remote',
};

function buildModeStatement(mode) {
  return { sql: 'UPDATE WriteMode SET mode = ?', parameters: [mode] };
}

/** Returns `statements` between the two that select and reset `mode`, for one atomic batch. */
export function wrapInWriteMode(mode, statements) {
  return [buildModeStatement(mode), ...statements, buildModeStatement(WRITE_MODES.local)];
}
