const fs = require('node:fs');
const path = require('node:path');

const { concurrently } = require('concurrently');

const projectRoot = path.resolve(__dirname, '../..');
const apiUrl = process.env.API_URL ?? `http://127.0.0.1:${process.env.PORT ?? 3000}`;
const WITHOUT_SERVER =
  'The preview runs without the server: logging works, sync does not, and lookups need ?lookups=fixed.';

const previewCommand = {
  name: 'preview',
  command: 'node dev/scripts/startPreview.js',
  prefixColor: 'green',
  env: { API_URL: apiUrl },
};
const serverCommand = {
  name: 'server',
  command: 'npm run dev --prefix server --silent',
  prefixColor: 'blue',
};

const hasServerPackages = fs.existsSync(path.join(projectRoot, 'server/node_modules'));
if (!hasServerPackages) {
  console.warn(
    `The server's packages are missing; install them with "npm ci --prefix server". ${WITHOUT_SERVER}`,
  );
}

const { commands, result } = concurrently(
  hasServerPackages ? [previewCommand, serverCommand] : [previewCommand],
  { cwd: projectRoot },
);
const [preview, server] = commands;

preview.close.subscribe(() => server?.kill());
server?.close.subscribe(({ exitCode, killed }) => {
  // The server has printed the cause, such as an unreachable DATABASE_URL.
  if (exitCode === 1 && !killed) {
    console.warn(WITHOUT_SERVER);
  }
});
result.catch(() => {
  process.exitCode = 1;
});
