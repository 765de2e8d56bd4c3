const { mergeConfig } = require('@react-native/metro-config');
const Metro = require('metro');

const previewConfig = require('../metro.config');

const HOST = '127.0.0.1';
const BUNDLE_PATH = '/dev/index.bundle?platform=web&dev=true';
const port = Number(process.env.PREVIEW_PORT ?? 8081);

function reportBundlerEvent(event) {
  if (event.type === 'bundling_error') {
    console.error(`The preview's bundle failed to build: ${event.error.message}`);
  }
}

async function startPreview() {
  const config = mergeConfig(previewConfig, {
    server: { port },
    reporter: { update: reportBundlerEvent },
  });
  const { httpServer } = await Metro.runServer(config, { host: HOST, watch: true });
  const previewUrl = `http://${HOST}:${httpServer.address().port}`;
  console.log(`App preview: ${previewUrl}`);

  // Building now spares the first page load the wait.
  const response = await fetch(previewUrl + BUNDLE_PATH);
  await response.arrayBuffer();
  process.send?.({ url: previewUrl });
}

// A preview forked by a test run ends with that run, even when the run is killed.
process.on('disconnect', () => process.exit());

startPreview().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use. Set PREVIEW_PORT to a free port.`
      : error,
  );
  process.exit(1);
});
