import { extractSignInCode, normalizeEmail, parseWholeNumber } from '@/lib/parse-input';

test.each([
  [' 20 ', 20],
  ['020', 20],
  ['1.000', 1000],
  ['1,000', 1000],
  ['1 000', 1000],
])('parseWholeNumber reads "%s" as %d', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

test.each(['', '12,5', '0.500', '-3', '1e3', 'on'])('parseWholeNumber rejects "%s"', (text) => {
  expect(parseWholeNumber(text)).toBeNull();
});

test('normalizeEmail trims and lowercases I to a dotted i', () => {
  expect(normalizeEmail(' ALI@Example.com ')).toBe('ali@example.com');
});

test.each(['123456', '123 456', '123-456', 'Valid for 10 minutes: 123456'])(
  'extractSignInCode finds the code in "%s"',
  (text) => {
    expect(extractSignInCode(text)).toBe('123456');
  },
);
