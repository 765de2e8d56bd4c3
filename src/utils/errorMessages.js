// Lower-case codes come from the server.
const COMMON_MESSAGES = {
  NO_CONNECTION: 'Needs connection. Check your signal and try again.',
  TIMEOUT: 'Needs connection. The server took too long to answer.',
  SERVER_UNAVAILABLE: 'Needs connection. The server can’t be reached right now.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  LOCATION_UNAVAILABLE: 'Couldn’t find your position. Try again, or type the location.',
  TRIP_ALREADY_ACTIVE: 'This vehicle already has a trip in progress. End that one first.',
  VEHICLE_HAS_RECORDS: 'This vehicle has trips or charges, so it can only be archived.',
};

/**
 * Returns the text to show for `error`. `messages` adds the codes of one feature, and its
 * `default` entry covers unknown codes.
 */
export function getErrorMessage(error, messages = {}) {
  return (
    messages[error.code] ??
    COMMON_MESSAGES[error.code] ??
    messages.default ??
    'That didn’t work. Check that your phone has free storage, then try again.'
  );
}
