import { buildPickedFile } from './files';
import { matchColumns } from '../src/domain/import/columnMatch';
import { createDefaultSettings } from '../src/domain/settings';
import { planImport } from '../src/services/import/planImport';
import { readImportFile } from '../src/services/import/readImportFile';
import { surveyImport } from '../src/services/import/surveyImport';
import { writeImport } from '../src/services/import/writeImport';

// These run the import's services in the order of the screen, on `contents`, a string or a Buffer.

function ignoreProgress() {}

export function readCsv(contents, { name = 'log.csv', onProgress = ignoreProgress } = {}) {
  return readImportFile(buildPickedFile(contents, { name }), onProgress);
}

/** Accepts the automatic match of the columns. */
export async function surveyCsv(database, contents, options = {}) {
  const table = await readCsv(contents, options);
  return surveyImport(database, {
    table,
    match: matchColumns(table.columns),
    settings: { ...createDefaultSettings(), ...options.settings },
    onProgress: options.onProgress ?? ignoreProgress,
  });
}

/** Accepts the suggested answers, except those in `options.answers`. A new vehicle gets 75 kWh. */
export async function planCsv(database, contents, options = {}) {
  const draft = await surveyCsv(database, contents, options);
  const vehicles = draft.suggestedAnswers.vehicles.map(answer => ({
    ...answer,
    batteryKwh: answer.batteryKwh ?? 75,
  }));
  const answers = { ...draft.suggestedAnswers, vehicles, ...options.answers };
  return planImport(database, { draft, answers, onProgress: options.onProgress ?? ignoreProgress });
}

/** Returns the plan with the `addedIds`. */
export async function importCsv(database, contents, options = {}) {
  const plan = await planCsv(database, contents, options);
  const onProgress = options.onProgress ?? ignoreProgress;
  return { ...plan, addedIds: await writeImport(database, { plan, onProgress }) };
}
