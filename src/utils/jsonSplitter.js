// Matches up to the next bracket outside a string, or up to a string that the text does not close.
const CONTENT_PATTERN = /(?:[^"{}[\]]+|"[^"\\]*(?:\\[^][^"\\]*)*")*/y;
const TRAILING_KEY_PATTERN = /"([^"]*)"\s*:\s*$/;
const OBJECT_START_PATTERN = /^\s*(\{|$)/;

const ITEM_DEPTH = 2;
const MAX_ITEM_LENGTH = 1_000_000;

/**
 * Parses a JSON object whose arrays are too large to hold at once, from text in any layout.
 *
 * `readItems(text)` takes the next part of the text. It returns `{ key, item }` for each object that
 * this part completes in an array of the root, where `key` names the array. `readRoot()` returns the
 * root object with 0 in place of each such item, or null if the text ended before the root did.
 * Both throw a SyntaxError for invalid JSON.
 */
export function createJsonSplitter() {
  let rootText = '';
  let pendingText = '';
  let depth = 0;
  let arrayKey = null;

  function readItems(chunk) {
    const text = pendingText + chunk;
    if (rootText === '' && !OBJECT_START_PATTERN.test(text)) {
      throw new SyntaxError('The text does not start with a JSON object');
    }
    const items = [];
    // `pendingText` is scanned again from its start, so `depth` is only saved outside an item.
    let scanDepth = depth;
    let start = 0;
    let position = 0;

    for (;;) {
      CONTENT_PATTERN.lastIndex = position;
      CONTENT_PATTERN.test(text);
      const bracket = text[CONTENT_PATTERN.lastIndex];
      if (bracket === undefined || bracket === '"') {
        break;
      }
      position = CONTENT_PATTERN.lastIndex + 1;
      const isOpening = bracket === '{' || bracket === '[';
      const isInItem = scanDepth > depth;
      scanDepth += isOpening ? 1 : -1;

      if (isInItem) {
        if (scanDepth === depth) {
          items.push({ key: arrayKey, item: JSON.parse(text.slice(start, position)) });
          rootText += '0';
          start = position;
        }
      } else if (bracket === '{' && depth === ITEM_DEPTH && arrayKey !== null) {
        rootText += text.slice(start, position - 1).trim();
        start = position - 1;
      } else {
        if (isOpening && depth === ITEM_DEPTH - 1) {
          const key = TRAILING_KEY_PATTERN.exec(text.slice(start, position - 1))?.[1];
          arrayKey = bracket === '[' ? (key ?? null) : null;
        }
        rootText += text.slice(start, position);
        start = position;
        depth = scanDepth;
      }
    }

    pendingText = text.slice(start);
    if (pendingText.length > MAX_ITEM_LENGTH) {
      throw new SyntaxError(`A JSON value is longer than ${MAX_ITEM_LENGTH} characters`);
    }
    return items;
  }

  function readRoot() {
    return depth > 0 || rootText === '' ? null : JSON.parse(rootText + pendingText);
  }

  return { readItems, readRoot };
}
