import { fileURLToPath } from 'node:url';
import { cleanEnv, port, str } from 'envalid';
import { postgresUrl } from '../src/config/environment.js';
import { onShutdownSignal } from '../src/utils/onShutdownSignal.js';
import { createDatabase } from './database.js';
import { startDevServer, TEST_LOGIN_EMAIL } from './devServer.js';

const environment = cleanEnv(process.env, {
  DATABASE_URL: postgresUrl({
    default: 'postgres://postgres:postgres@localhost:5432/wattmile_dev',
  }),
  PORT: port({ default: 3000 }),
  ROUTING_TILES_DIRECTORY: str({ default: undefined }),
});

// An import removes the other builds in its directory, so each database has its own.
function getDefaultTilesDirectory() {
  const { pathname } = new URL(environment.DATABASE_URL);
  return fileURLToPath(new URL(`../build/tiles${pathname}`, import.meta.url));
}

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function exitOnDatabaseError(error) {
  const { host, pathname } = new URL(environment.DATABASE_URL);
  exitWithMessage(
    `Cannot use PostgreSQL at ${host}${pathname} (${error.message || error.code}). ` +
      'Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
  );
}

function exitOnPortConflict(error) {
  if (error.code !== 'EADDRINUSE') {
    throw error;
  }
  exitWithMessage(`Port ${environment.PORT} is in use. Stop its process, or set PORT.`);
}

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n${text}`);
}

await createDatabase(environment.DATABASE_URL).catch(exitOnDatabaseError);
const server = await startDevServer({
  databaseUrl: environment.DATABASE_URL,
  port: environment.PORT,
  tilesDirectory: environment.ROUTING_TILES_DIRECTORY ?? getDefaultTilesDirectory(),
  onMail: printMail,
  onProgress: console.log,
}).catch(exitOnPortConflict);
onShutdownSignal(server.close);

console.log(`Wattmile server: ${server.url}`);
console.log(`Sign in as ${TEST_LOGIN_EMAIL}. Mail, with the sign-in code, is printed here.`);
