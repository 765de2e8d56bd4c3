import { parseTypedNumber } from '../../src/domain/typedNumber';

describe.each(['.', ','])('with the decimal separator "%s"', decimalSeparator => {
  test.each([
    ['572,69', 572.69],
    ['0.1446', 0.1446],
    ['0,145', 0.145],
    ['.5', 0.5],
    ['12.', 12],
    ['0', 0],
    ['-1.38', -1.38],
    ['−1,38', -1.38],
    ['73 750', 73750],
    ['73’750', 73750],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,234,567', 1234567],
    ['1,23,456', 123456],
    ['1234,567', 1234.567],
    ['  ', null],
  ])('"%s" is %s', (text, expected) => {
    expect(parseTypedNumber(text, decimalSeparator)).toBe(expected);
  });

  test.each(['abc', '-', '.', '1e5', '0x10', '1.2.3', '1,2.5', '12kWh', 'Infinity'])(
    '"%s" is not a number',
    text => {
      expect(parseTypedNumber(text, decimalSeparator)).toBeNaN();
    },
  );
});

test.each([
  ['1,234', '.', 1234],
  ['1,234', ',', 1.234],
  ['1.234', '.', 1.234],
  ['1.234', ',', 1234],
])('the ambiguous "%s" with the decimal separator "%s" is %s', (text, separator, expected) => {
  expect(parseTypedNumber(text, separator)).toBe(expected);
});
