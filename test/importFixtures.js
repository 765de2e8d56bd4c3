import fs from 'fs';
import path from 'path';

export function readImportFixture(name) {
  return fs.readFileSync(path.join(__dirname, 'importFiles', name), 'utf8');
}
