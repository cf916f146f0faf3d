import { getTranslator } from '@/i18n/translator';
import { formatExamCountdown } from '@/services/curriculum/countdown-label';

const { t } = getTranslator('en', 'en-US', null);

test.each([
  ['YKS', null, '2027-01-08', '162 days to YKS'],
  ['LGS', null, '2027-06-12', '1 day to LGS'],
  ['YKS', '2027-01-18', '2027-01-08', '10 days to YKS'],
  ['School', '2027-01-11', '2027-01-08', '3 days to your exam'],
  ['YKS', null, '2027-06-19', 'Exam day. Good luck!'],
  ['YKS', null, '2027-06-20', null],
  ['General', null, '2027-01-08', null],
] as const)('track %s with exam date %s shows on %s: %s', (examTrack, examDate, today, expectedLabel) => {
  expect(formatExamCountdown(t, { examTrack, examDate }, today)).toBe(expectedLabel);
});
