import { getErrorMessage } from './errorMessages';

const SERVER_PROBLEM = 'The server has a problem right now. Try again in a few minutes.';

/** For getErrorMessage, on the screens that call the account and support endpoints. */
export const ACCOUNT_ERROR_MESSAGES = {
  invalid_request: 'That email address wasn’t accepted. Check it for typos.',
  mail_unavailable: 'The email couldn’t be sent right now. Try again in a few minutes.',
  rate_limited: 'Too many tries. Try again later.',
  unauthorized: 'This phone was signed out. Sign in again first.',
  database_unavailable: SERVER_PROBLEM,
  internal_error: SERVER_PROBLEM,
};

const FAILURE_REASONS = {
  NO_CONNECTION: 'The server can’t be reached.',
  SERVER_UNAVAILABLE: 'The server can’t be reached.',
  TIMEOUT: 'The server took too long to answer.',
  rate_limited: 'The server is busy.',
};

function describeFailure(error) {
  const isFromServer = /^[a-z_]+$/.test(error.code ?? '');
  return getErrorMessage(error, {
    ...FAILURE_REASONS,
    default: isFromServer
      ? 'The server has a problem right now.'
      : 'Check that your phone has free storage.',
  });
}

function describeProgress({ phase, completedCount, totalCount }, { formatCount }) {
  if (phase === 'push') {
    return `Sending ${formatCount(totalCount, 'change')}`;
  }
  return completedCount > 0
    ? `${formatCount(completedCount, 'record')} checked so far`
    : 'Checking for changes';
}

const DESCRIBERS = {
  signedOut: () => ({
    icon: 'cloud-sync-outline',
    tone: 'info',
    title: 'Sync is off',
    message: 'Sign in to use more than one phone',
  }),
  sessionExpired: () => ({
    icon: 'cloud-alert-outline',
    tone: 'warning',
    title: 'Sync was signed out',
    message: 'Your records are safe here. Sign in again.',
  }),
  awaitingChoice: () => ({
    icon: 'account-switch-outline',
    tone: 'warning',
    title: 'Sync needs an answer',
    message: 'Choose what happens to this phone’s records',
  }),
  offline: ({ pendingCount }, { formatCount }) => ({
    icon: 'cloud-off-outline',
    tone: 'warning',
    title: 'You’re offline',
    message:
      pendingCount > 0
        ? `${formatCount(pendingCount, 'change')} will sync when you’re back online`
        : 'Sync continues when you’re back online',
  }),
  syncing: ({ progress }, formatter) => ({
    icon: 'sync',
    tone: 'info',
    title: 'Syncing…',
    message: describeProgress(progress, formatter),
  }),
  failed: ({ error }) => ({
    icon: 'cloud-alert-outline',
    tone: 'error',
    title: 'Couldn’t sync',
    message: describeFailure(error),
  }),
  pending: ({ pendingCount }, { formatCount }) => ({
    icon: 'cloud-upload-outline',
    tone: 'info',
    title: pendingCount > 0 ? `${formatCount(pendingCount, 'change')} to sync` : 'Ready to sync',
    message: 'Sync starts in a moment',
  }),
  rejected: ({ rejectedCount }, { formatCount }) => ({
    icon: 'cloud-alert-outline',
    tone: 'warning',
    title: `${formatCount(rejectedCount, 'record')} didn’t sync`,
    message: 'Everything else is up to date',
  }),
  upToDate: ({ lastSyncedAt }, { formatTimeNear }) => ({
    icon: 'cloud-check-outline',
    tone: 'success',
    title: 'Up to date',
    message: `Last synced ${formatTimeNear(lastSyncedAt, Date.now())}`,
  }),
};

/** Returns `{ icon, tone, title, message }` for a result of getSyncStatus. */
export function describeSyncStatus(status, state, formatter) {
  return DESCRIBERS[status](state, formatter);
}
