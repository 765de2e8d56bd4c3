import { importReferenceData } from '../src/importers/referenceData/importReferenceData.js';
import { runImportCommand } from './runImportCommand.js';

await runImportCommand(async ({ pool, report }) => {
  const { townCount, vinPatternCount } = await importReferenceData(pool, report);
  return `Imported ${townCount} towns and ${vinPatternCount} VIN patterns.`;
});
