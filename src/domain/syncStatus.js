/** Returns the name of the one state that describes sync best, the most pressing first. */
export function getSyncStatus(state) {
  if (!state.account) {
    return state.isSessionExpired ? 'sessionExpired' : 'signedOut';
  }
  if (state.isOwnerDifferent) {
    return 'awaitingChoice';
  }
  if (!state.isOnline) {
    return 'offline';
  }
  if (state.progress) {
    return 'syncing';
  }
  if (state.error) {
    return 'failed';
  }
  if (state.pendingCount > 0 || state.lastSyncedAt === null) {
    return 'pending';
  }
  return state.rejectedCount > 0 ? 'rejected' : 'upToDate';
}
