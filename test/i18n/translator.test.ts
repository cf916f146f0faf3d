import { getTranslator } from '@/i18n/translator';

const english = getTranslator('en', 'en-US', null);
const turkish = getTranslator('tr', 'tr-TR', null);

test.each([
  [1, '1 question'],
  [2100, '2,100 questions'],
])('selects the English plural for %d', (count, expected) => {
  expect(english.t('common.units.questions', { count })).toBe(expected);
});

test('formats a numeric parameter in Turkish', () => {
  expect(turkish.t('common.units.questions', { count: 2100 })).toBe('2.100 soru');
});

test.each(['$& $1', '%{name}'])('inserts the parameter "%s" as plain text', (name) => {
  expect(english.t('home.greeting', { name })).toBe(`Hi, ${name}`);
});

test('rounds a number to two decimals with a Turkish comma', () => {
  expect(turkish.formatNumber(17 - 1 / 3)).toBe('16,67');
});

test('puts the percent sign first in Turkish', () => {
  expect(turkish.formatPercent(85)).toBe('%85');
});

test.each([
  [45, '45 dk'],
  [120, '2 sa'],
  [135, '2 sa 15 dk'],
])('formats %d minutes as "%s"', (minutes, expected) => {
  expect(turkish.formatDuration(minutes)).toBe(expected);
});

test.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-02', 'Jan 2'],
  ['2026-12-30', 'Dec 30, 2026'],
])('formats the day %s as "%s"', (date, expected) => {
  expect(english.formatDay(date, '2027-01-08')).toBe(expected);
});

test('formats dates in the device locale, not the app language', () => {
  expect(getTranslator('en', 'tr-TR', null).formatDate('2027-01-08', 'weekdayDayMonth')).toBe('8 Ocak Cuma');
});

test('follows the 24-hour setting of the device', () => {
  expect(getTranslator('en', 'en-US', true).formatTime(Date.parse('2027-01-08T15:55:00+03:00'))).toBe('15:55');
});

test('pads the hour on a 24-hour clock', () => {
  expect(getTranslator('tr', 'tr-TR', true).formatTime(Date.parse('2027-01-08T08:05:00+03:00'))).toBe('08:05');
});
