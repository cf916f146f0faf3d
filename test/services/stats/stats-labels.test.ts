import { getTranslator } from '@/i18n/translator';
import { formatCompactDuration, formatWeekRange } from '@/services/stats/stats-labels';

test.each([
  ['en-US', '2027-01-04', 'Jan 4 – 10'],
  ['tr-TR', '2027-01-04', '4 – 10 Oca'],
  ['tr-TR', '2026-12-28', '28 Ara – 3 Oca'],
])('locale %s shows the week of %s as %s', (deviceLocale, weekStart, expectedLabel) => {
  const label = formatWeekRange(getTranslator('en', deviceLocale, null), weekStart);

  expect(label.replace(/\s/g, ' ')).toBe(expectedLabel);
});

test.each([
  [55, '55 dk'],
  [60, '1 sa'],
  [475, '7,9 sa'],
  [3899, '64 sa'],
])('%i minutes fit a tile as %s', (minutes, expectedText) => {
  expect(formatCompactDuration(getTranslator('tr', 'tr-TR', null), minutes)).toBe(expectedText);
});
