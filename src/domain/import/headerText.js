import { findUnit } from './numberCells';

const BRACKETED_TEXT = /[([]([^)\]]*)[)\]]?/;

function splitHeader(header) {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[%$€£¥₩₹°]/g, ' $& ')
    .replace(/\bk[\s_-]wh/g, 'kwh')
    .replaceAll('/', ' per ')
    .split(/[\s_.,:;*#?()[\]-]+/)
    .filter(Boolean);
}

/** Returns what is compared of a header: its letters and signs, in lower case. */
export function getHeaderKey(header) {
  return splitHeader(header).join('');
}

/** Returns the unit or currency sign that ends `header` in a column of `type`, or null. */
export function findHeaderUnit(header, type) {
  return findUnit(splitHeader(header).at(-1), type);
}

/** Returns the bracketed part of a date's header, which can name a time zone. */
export function getHeaderZone(header) {
  return BRACKETED_TEXT.exec(header.normalize('NFKC'))?.[1].trim() ?? '';
}

/** Returns the keys of `header` with and without what only qualifies a column of `type`. */
export function listHeaderKeys(header, type) {
  const words = splitHeader(header);
  if (type === 'date' || type === 'clock') {
    return [words.join(''), getHeaderKey(header.normalize('NFKC').replace(BRACKETED_TEXT, ''))];
  }
  const hasUnit = findUnit(words.at(-1), type) !== null;
  return [words.join(''), (hasUnit ? words.slice(0, -1) : words).join('')];
}
