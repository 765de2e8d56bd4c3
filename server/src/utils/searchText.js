// Unicode decomposition leaves these letters unchanged.
const TRANSLITERATIONS = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ı: 'i' };

const ABBREVIATIONS = [
  ['avenue', 'ave'],
  ['boulevard', 'blvd'],
  ['court', 'ct'],
  ['drive', 'dr'],
  ['fort', 'ft'],
  ['highway', 'hwy'],
  ['lane', 'ln'],
  ['mount', 'mt'],
  ['parkway', 'pkwy'],
  ['place', 'pl'],
  ['road', 'rd'],
  ['saint', 'st'],
  ['street', 'st'],
  ['north', 'n'],
  ['south', 's'],
  ['east', 'e'],
  ['west', 'w'],
  ['northeast', 'ne'],
  ['northwest', 'nw'],
  ['southeast', 'se'],
  ['southwest', 'sw'],
];

function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[ßøłđæœı]/g, letter => TRANSLITERATIONS[letter]);
}

/** Splits text into lowercase words of letters and digits, without diacritics. */
export function splitWords(text) {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function isHouseNumber(word) {
  return /^\d+[a-z]?$/.test(word);
}

/** "12-14" holds the numbers 12 and 14. "12A" and "12 1/2" hold one each. */
export function findHouseNumbers(text) {
  return foldText(text.replace(/ ?½/g, ' 1/2')).match(/\b\d+( 1\/2|[a-z])?\b/g) ?? [];
}

/** Turns "12 A" into "12A". */
export function joinHouseNumberLetters(text) {
  return text.replace(/\b(\d+) ([a-z])\b/gi, '$1$2');
}

/** The leading space lets `LIKE '% word%'` match the start of any word, including the first. */
export function toNormalizedText(text) {
  return ` ${splitWords(text).join(' ')}`;
}

/** Normalized text followed by the abbreviated or full form of each word that has one. */
export function toSearchText(text) {
  const words = splitWords(text);
  const synonyms = ABBREVIATIONS.filter(pair => pair.some(word => words.includes(word)));
  return ` ${[...new Set([...words, ...synonyms.flat()])].join(' ')}`;
}
