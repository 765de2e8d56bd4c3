const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Calls `shutDown` once. Later signals are ignored, since npm forwards a copy of each one. */
export function onShutdownSignal(shutDown) {
  const firstSignal = new Promise(resolve => {
    SHUTDOWN_SIGNALS.forEach(signal => process.on(signal, resolve));
  });
  firstSignal.then(shutDown);
}
