import { createPool } from '../src/config/database.js';
import { readScriptEnvironment } from '../src/config/environment.js';
import { createLogger } from '../src/config/logger.js';
import { rotateEpoch } from '../src/repositories/syncRepository.js';

const environment = readScriptEnvironment();
const pool = createPool(environment.DATABASE_URL, createLogger(environment.LOG_LEVEL));

try {
  await rotateEpoch(pool);
  console.log('Rotated the sync epoch. Each device uploads all its rows on its next sync.');
} finally {
  await pool.end();
}
