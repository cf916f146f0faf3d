import { getWeekStart, shiftDate, toLocalDate } from '@/lib/local-date';

test('toLocalDate uses the time zone of the device', () => {
  expect(toLocalDate(Date.parse('2027-01-08T21:15:00Z'))).toBe('2027-01-09');
});

test('shiftDate includes a leap day', () => {
  expect(shiftDate('2028-03-01', -1)).toBe('2028-02-29');
});

test('getWeekStart returns the preceding Monday for a Sunday', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});
