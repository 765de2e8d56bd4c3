const PROGRESS_INTERVAL_MS = 2000;

/** Prints the progress of an import through `print`, and counts what it skips, by reason. */
export function createImportReport(print) {
  const skippedCounts = {};
  let lastProgressAt = Date.now();

  return {
    print,
    skippedCounts,
    recordSkip(reason, count = 1) {
      if (count > 0) {
        skippedCounts[reason] = (skippedCounts[reason] ?? 0) + count;
      }
    },
    recordProgress(table, rowCount) {
      if (Date.now() - lastProgressAt >= PROGRESS_INTERVAL_MS) {
        lastProgressAt = Date.now();
        print(`  ${table}: ${rowCount} rows`);
      }
    },
  };
}
