import { matchesQuery } from '@/lib/text-search';

test.each([
  ['ingilizce', 'İngilizce'],
  ['ISIK', 'Işık'],
  ['cografya', 'Coğrafya'],
  ['  optik   fizik ', 'TYT Fizik Optik'],
  ['dunya’nin', "Dünya'nın Şekli"],
])('query "%s" matches "%s"', (query, text) => {
  expect(matchesQuery(text, query)).toBe(true);
});

test('a query does not match when one of its words is absent', () => {
  expect(matchesQuery('TYT Fizik Optik', 'fizik dalga')).toBe(false);
});
