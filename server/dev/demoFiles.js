import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export function getDemoFilePath(fileName) {
  return fileURLToPath(new URL(`demoRegion/${fileName}`, import.meta.url));
}

export function readDemoRecords(name) {
  return JSON.parse(readFileSync(getDemoFilePath(`${name}.json`)));
}
