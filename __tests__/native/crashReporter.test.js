const RECORD_CONTENTS = '12 Elm St';

let defaultHandler;
let nativeCrashlytics;
let rejectionTracker;

function linkFirebase() {
  nativeCrashlytics = {
    isCrashlyticsCollectionEnabled: true,
    isErrorGenerationOnJSCrashEnabled: true,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    setAttribute: jest.fn(),
    recordErrorPromise: jest.fn(),
  };
  Object.assign(require('react-native').NativeModules, {
    NativeRNFBTurboApp: {
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
    },
    NativeRNFBTurboCrashlytics: nativeCrashlytics,
  });
}

function createReporter() {
  return require('../../src/native/crashReporter').createCrashReporter();
}

async function getUploadedReports() {
  await new Promise(setImmediate);
  return nativeCrashlytics.recordErrorPromise.mock.calls.map(([report]) => report);
}

beforeEach(() => {
  jest.resetModules();
  global.__DEV__ = false;
  global.HermesInternal = {
    enablePromiseRejectionTracker: options => {
      rejectionTracker = options;
    },
  };
  defaultHandler = jest.fn();
  global.ErrorUtils.setGlobalHandler(defaultHandler);
});

afterEach(() => jest.restoreAllMocks());

describe('in a release with Firebase', () => {
  beforeEach(linkFirebase);

  describe.each([
    ['a recorded error', (reporter, error) => reporter.recordError(error)],
    ['an uncaught error', (reporter, error) => global.ErrorUtils.reportFatalError(error)],
    ['an unhandled rejection', (reporter, error) => rejectionTracker.onUnhandled(1, error)],
  ])('%s', (description, raiseError) => {
    beforeEach(() => {
      raiseError(createReporter(), new TypeError(RECORD_CONTENTS));
    });

    it('is uploaded with its name and stack frames', async () => {
      const frame = expect.objectContaining({ file: expect.stringContaining(__filename) });

      expect(await getUploadedReports()).toMatchObject([
        { message: 'TypeError', frames: expect.arrayContaining([frame]) },
      ]);
    });

    it('is uploaded without record contents', async () => {
      const [report] = await getUploadedReports();

      expect(JSON.stringify(report)).not.toContain(RECORD_CONTENTS);
    });
  });

  it('passes a redacted error to the handler that crashes natively', async () => {
    createReporter();

    await global.ErrorUtils.getGlobalHandler()(new TypeError(RECORD_CONTENTS), true);

    expect(defaultHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
  });
});

it('logs to the console in a release without Firebase', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('Save failed');

  createReporter().recordError(error);

  expect(logError).toHaveBeenCalledWith(error);
});

it('leaves the global handler alone in a debug build', () => {
  global.__DEV__ = true;
  linkFirebase();

  createReporter();

  expect(global.ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});
