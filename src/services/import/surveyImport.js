import processInChunks from './processInChunks';
import { listNetworks } from '../../database/networks';
import { listVehicles } from '../../database/vehicles';
import AppError from '../../domain/AppError';
import { listMissingFields } from '../../domain/import/columnMatch';
import { createFileSurveyor } from '../../domain/import/fileSurvey';
import { listQuestions, suggestAnswers } from '../../domain/import/importQuestions';

/**
 * Decides the formats of the matched columns. Returns the draft that `planImport` takes, with the
 * `questions` that remain and their `suggestedAnswers`.
 */
export async function surveyImport(database, { table, match, settings, onProgress }) {
  const missingFields = listMissingFields(match);
  if (missingFields.length > 0) {
    throw new AppError('COLUMNS_MISSING', `match has no column for ${missingFields.join(', ')}`);
  }
  const surveyor = createFileSurveyor(table.columns, match);
  await processInChunks(
    table.rows,
    rows => rows.forEach(row => surveyor.addRow(row.cells)),
    onProgress,
  );

  const context = {
    settings,
    vehicles: await listVehicles(database),
    networks: (await listNetworks(database)).filter(network => network.deletedAt === null),
  };
  const survey = surveyor.getSurvey(settings.currency);
  const draft = { table, survey, context, questions: listQuestions(survey, context) };
  return { ...draft, suggestedAnswers: suggestAnswers(draft, context) };
}
