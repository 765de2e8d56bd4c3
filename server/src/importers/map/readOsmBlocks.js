import { OSMTransform } from 'osm-pbf-parser-node';
import { readFile } from '../readFile.js';

/** OSMTransform throws on corrupt input, which a stream pipeline would leave uncaught. */
class PbfParser extends OSMTransform {
  _transform(chunk, encoding, callback) {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error);
    }
  }

  _flush(callback) {
    try {
      super._flush(callback);
    } catch (error) {
      callback(new Error('the file is truncated', { cause: error }));
    }
  }
}

/** Without this check the parser reads another format's first bytes as a length of gigabytes. */
async function* checkSignature(chunks) {
  let hasSignature = false;
  for await (const chunk of chunks) {
    hasSignature ||= chunk.subarray(0, 32).includes('OSMHeader');
    if (!hasSignature) {
      throw new Error('the OSMHeader block is missing');
    }
    yield chunk;
  }
}

/** Yields the file's nodes, ways and relations in arrays of several thousand. */
export function readOsmBlocks(filePath, withTags) {
  return readFile(filePath, 'OpenStreetMap PBF', [checkSignature, new PbfParser({ withTags })]);
}
