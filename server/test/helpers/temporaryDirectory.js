import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

/** Returns a directory that is removed when the enclosing suite ends. */
export function useTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'wattmile-test-'));
  after(() => rm(directory, { recursive: true }));
  return directory;
}
