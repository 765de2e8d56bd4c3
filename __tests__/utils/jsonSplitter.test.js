import fc from 'fast-check';

import { createJsonSplitter } from '../../src/utils/jsonSplitter';

function splitText(text, chunkLength = text.length) {
  const splitter = createJsonSplitter();
  const items = [];
  for (let start = 0; start < text.length; start += chunkLength) {
    items.push(...splitter.readItems(text.slice(start, start + chunkLength)));
  }
  return { items, root: splitter.readRoot() };
}

test('objects in the arrays of the root are returned one by one, and the rest as the root', () => {
  expect(splitText('{"a":[{"x":[1,{}]},{"x":"}]\\""}],"b":{"c":[{"d":1}]},"e":[5]}')).toEqual({
    items: [
      { key: 'a', item: { x: [1, {}] } },
      { key: 'a', item: { x: '}]"' } },
    ],
    root: { a: [0, 0], b: { c: [{ d: 1 }] }, e: [5] },
  });
});

test('the items do not depend on indentation or on where the text is split', () => {
  const item = fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 2 }));
  fc.assert(
    fc.property(
      fc.array(item),
      fc.nat(4),
      fc.integer({ min: 1, max: 40 }),
      (rows, indent, size) => {
        const text = JSON.stringify({ rows }, null, indent);
        expect(splitText(text, size).items.map(entry => entry.item)).toEqual(JSON.parse(text).rows);
      },
    ),
    { seed: 7 },
  );
});

test('text that ends early has no root', () => {
  expect(splitText('{"a":[{"x":1},{"x":"te').root).toBeNull();
});

test.each([
  ['a missing comma between items', '{"a":[{"x":1} {"x":2}]}'],
  ['text after the root', '{"a":[]} extra'],
  ['an array as the root', '[{"x":1}]'],
  ['an unmatched bracket', '{"a":[]}]'],
  ['a value of unbounded length', `{"a":"${'x'.repeat(1_000_001)}`],
])('%s is a syntax error', (_, text) => {
  expect(() => splitText(text)).toThrow(SyntaxError);
});
