import { TurboModuleRegistry } from 'react-native';

import { redactError } from './redactError';

function createCrashlyticsReporter() {
  // Importing Firebase throws when its native module is not linked.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  function recordRedactedError(error) {
    recordError(crashlytics, redactError(error));
  }

  // `getCrashlytics()` installs a global handler that uploads `error.message` and then crashes
  // natively with the same message, so redaction wraps that handler.
  const reportUncaughtError = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );

  // Crashlytics tracks the rejections of a Promise polyfill that Hermes does not use.
  global.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (rejectionId, reason) => recordRedactedError(reason),
  });

  return { recordError: recordRedactedError };
}

/** Reports to Crashlytics in a release that links Firebase, and to the console otherwise. */
export function createCrashReporter() {
  const isFirebaseLinked = Boolean(TurboModuleRegistry.get('NativeRNFBTurboApp'));
  if (__DEV__ || !isFirebaseLinked) {
    // eslint-disable-next-line no-console -- these builds have no other destination
    return { recordError: error => console.error(error) };
  }
  return createCrashlyticsReporter();
}
