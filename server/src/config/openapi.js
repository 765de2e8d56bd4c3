import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

export function readOpenApiDocument() {
  return parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));
}
