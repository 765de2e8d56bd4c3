import { existsSync } from 'node:fs';
import { opendir, stat } from 'node:fs/promises';
import path from 'node:path';
import { parser } from 'stream-json';
import { pick } from 'stream-json/filters/pick.js';
import { streamValues } from 'stream-json/streamers/stream-values.js';
import chain from 'stream-chain';
import { decodeUtf8, readFile } from '../readFile.js';

/** Yields the outermost objects of a file: the elements of an array, JSON Lines, or one object. */
async function* readJsonObjects(filePath) {
  const objectParser = chain([
    parser({ jsonStreaming: true, streamValues: false }),
    pick({ filter: (stack, token) => token.name === 'startObject' }),
    streamValues(),
  ]);
  for await (const { value } of readFile(filePath, 'JSON', [decodeUtf8, objectParser])) {
    yield value;
  }
}

async function* listJsonFiles(directory) {
  for await (const entry of await opendir(directory)) {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) {
      yield* listJsonFiles(entryPath);
    } else if (entry.name.endsWith('.json')) {
      yield entryPath;
    }
  }
}

async function isDirectory(inputPath) {
  return (await stat(inputPath)).isDirectory();
}

function isReferenceData(object) {
  return Array.isArray(object.Operators) && Array.isArray(object.DataProviders);
}

async function readFirstObject(filePath) {
  for await (const object of readJsonObjects(filePath)) {
    return object;
  }
  return null;
}

/** Returns the reference data that `inputPath` is, or that an export directory holds, or null. */
export async function findReferenceData(inputPath) {
  const filePath = (await isDirectory(inputPath))
    ? path.join(inputPath, 'referencedata.json')
    : inputPath;
  const object = existsSync(filePath) ? await readFirstObject(filePath) : null;
  return object && isReferenceData(object) ? { ...object, filePath } : null;
}

export async function* readRecords(inputPath) {
  const filePaths = (await isDirectory(inputPath)) ? listJsonFiles(inputPath) : [inputPath];
  for await (const filePath of filePaths) {
    for await (const object of readJsonObjects(filePath)) {
      if (!isReferenceData(object)) {
        yield object;
      }
    }
  }
}
