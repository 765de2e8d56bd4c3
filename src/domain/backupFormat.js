import AppError from './AppError';
import { BYTES_PER_MEGABYTE } from './fileJobs';
import { RECORD_FIELDS } from './recordFields';
import { createFieldValidator, validateRecord } from './recordValidation';
import { THEME_PREFERENCES } from './settings';
import { DISTANCE_UNITS } from './units';

export const BACKUP_FORMAT = 'wattmile-backup';
export const EXPORT_FORMAT = 'wattmile-export';
export const BACKUP_SCHEMA_VERSION = 1;
export const BACKUP_TABLE_KEYS = Object.keys(RECORD_FIELDS);

export const MAX_BACKUP_RECORD_COUNT = 250_000;
export const MAX_BACKUP_BYTES = 160 * BYTES_PER_MEGABYTE;
// A picked file is held in native memory. The factor admits the largest backup after indenting.
export const MAX_RESTORE_BYTES = 2 * MAX_BACKUP_BYTES;

const optionalAmount = { type: 'number', isNullable: true };

/** The settings that a backup holds. */
export const SETTINGS_FIELDS = {
  unit: { type: 'enum', values: DISTANCE_UNITS },
  currency: { type: 'currency' },
  defaultPrice: optionalAmount,
  theme: { type: 'enum', values: THEME_PREFERENCES },
  mileageRate: optionalAmount,
  fuelPricePerLiter: optionalAmount,
  fuelLitersPerMile: optionalAmount,
};

const validateSettings = createFieldValidator(SETTINGS_FIELDS);
const validateHeader = createFieldValidator({
  schemaVersion: { type: 'integer', min: 1 },
  createdAt: { type: 'integer' },
});

/** `details` is `{ field }`, with `tableKey` and the 1-based `recordNumber` for a record's field. */
export function createInvalidBackupError(details) {
  const { tableKey, recordNumber, field } = details;
  const path = tableKey ? `${tableKey}[${recordNumber - 1}].${field}` : field;
  return new AppError('BACKUP_INVALID', `Backup value ${path} is missing or invalid`, details);
}

function getValidRecord({ record, invalidField }, location) {
  if (invalidField) {
    throw createInvalidBackupError({ ...location, field: invalidField });
  }
  return record;
}

/** Writing and reading both call this, so every backup that is written can be restored. */
export function parseBackupRecord(tableKey, source, recordNumber) {
  return getValidRecord(validateRecord(tableKey, source), { tableKey, recordNumber });
}

export function parseBackupSettings(settings) {
  return getValidRecord(validateSettings(settings ?? {}));
}

/** Returns `{ createdAt, settings }` from the root object of a backup, or throws the cause. */
export function parseBackupHeader(root) {
  if (root.format !== BACKUP_FORMAT) {
    const code = root.format === EXPORT_FORMAT ? 'BACKUP_IS_EXPORT' : 'BACKUP_FOREIGN';
    throw new AppError(code, `The file's format is not "${BACKUP_FORMAT}"`);
  }
  if (root.schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new AppError(
      'BACKUP_TOO_NEW',
      `schemaVersion ${root.schemaVersion} is newer than the supported ${BACKUP_SCHEMA_VERSION}`,
    );
  }
  const { createdAt } = getValidRecord(validateHeader(root));
  return { createdAt, settings: parseBackupSettings(root.settings) };
}
