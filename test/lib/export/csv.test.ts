import { parse } from 'papaparse';

import { serializeCsv } from '@/lib/export/csv';

test('starts with the UTF-8 byte order mark', () => {
  const bytes = Buffer.from(serializeCsv([['Ğ']], 'tr'));

  expect([...bytes]).toEqual([0xef, 0xbb, 0xbf, 0xc4, 0x9e]);
});

test.each([
  ['en', '\uFEFFIşık,12.5,1200'],
  ['tr', '\uFEFFIşık;12,5;1200'],
] as const)('uses the separators of Excel in language %s', (language, expectedCsv) => {
  expect(serializeCsv([['Işık', 12.5, 1200]], language)).toBe(expectedCsv);
});

test.each([
  ['en', '\uFEFF-1.33'],
  ['tr', '\uFEFF-1,33'],
] as const)('keeps a negative net numeric in language %s', (language, expectedCsv) => {
  expect(serializeCsv([[-4 / 3]], language)).toBe(expectedCsv);
});

test.each(['=1+1', '+90', '-2+3', '@SUM(A1)', '\t=1', '=1+1\nsecond line', '-1\n=2'])(
  'escapes the formula %j',
  (text) => {
    const { data } = parse(serializeCsv([[text]], 'en'), { delimiter: ',' });

    expect(data).toEqual([[`'${text}`]]);
  },
);

test('keeps delimiters, quotes and line breaks inside one cell', () => {
  const note = 'türev; "limit", integral\nikinci satır';

  const { data } = parse(serializeCsv([[note, 1]], 'tr'), { delimiter: ';' });

  expect(data).toEqual([[note, '1']]);
});
