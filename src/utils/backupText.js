import { getErrorMessage } from './errorMessages';
import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_RECORD_COUNT,
  MAX_RESTORE_BYTES,
} from '../domain/backupFormat';
import { BYTES_PER_MEGABYTE } from '../domain/fileJobs';

const RECORD_NAMES = {
  vehicles: 'vehicle',
  networks: 'network',
  savedLocations: 'saved location',
  trips: 'trip',
  chargingStops: 'charge',
};

const FOREIGN_MESSAGE = 'This isn’t a Wattmile backup. Look for a file named “wattmile-backup”.';

const RESTORE_MESSAGES = {
  BACKUP_TRUNCATED: 'This file is empty or cut off. Copy or download it again.',
  BACKUP_FOREIGN: FOREIGN_MESSAGE,
  FILE_NOT_UTF8: FOREIGN_MESSAGE,
  BACKUP_IS_EXPORT: 'This is an export, not a backup. Look for a file named “wattmile-backup”.',
  BACKUP_TOO_NEW: 'This backup is from a newer Wattmile. Update the app, then try again.',
  BACKUP_MALFORMED: 'This backup is damaged: part of it can’t be read. Try another copy.',
  FILE_TOO_LARGE: `This file is over ${MAX_RESTORE_BYTES / BYTES_PER_MEGABYTE} MB, which is larger than any Wattmile backup.`,
};

function describeInvalidValue({ tableKey, recordNumber, field }) {
  const owner = tableKey ? ` in ${RECORD_NAMES[tableKey]} ${recordNumber}` : '';
  return `“${field}”${owner} is missing or not valid`;
}

export function describeBackupError(error, { formatNumber }) {
  if (error.code === 'BACKUP_INVALID') {
    return `${describeInvalidValue(error.details)}, so the backup couldn’t be restored later. Contact support from Settings.`;
  }
  return getErrorMessage(error, {
    BACKUP_TOO_LARGE: `A backup holds up to ${formatNumber(MAX_BACKUP_RECORD_COUNT)} records or ${MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE} MB. Sign in to sync, or export a few years at a time.`,
  });
}

export function describeRestoreError(error) {
  if (error.code === 'SETTINGS_NOT_RESTORED') {
    return 'Your records are restored, but the settings couldn’t be saved. Check them in Settings.';
  }
  const cause =
    error.code === 'BACKUP_INVALID'
      ? `This backup is damaged: ${describeInvalidValue(error.details)}.`
      : getErrorMessage(error, RESTORE_MESSAGES);
  return `${cause} Nothing on this phone has changed.`;
}

export function getRestoreConfirmation(mode, isSignedIn) {
  if (mode === 'merge') {
    return {
      title: 'Merge this backup?',
      message:
        'Its records join yours. Where both have the same one, the latest edit or deletion counts.',
      confirmLabel: 'Merge',
    };
  }
  return {
    title: isSignedIn ? 'Replace on every device?' : 'Replace everything?',
    message: isSignedIn
      ? 'Records on this phone that aren’t in the backup are deleted on every device of your account. Any that haven’t synced to this phone yet stay. This can’t be undone.'
      : 'This phone will hold only the backup’s records and settings. Anything else is deleted. This can’t be undone.',
    confirmLabel: 'Replace',
    isDestructive: true,
  };
}
