import type { Translate } from '@/i18n/translate';
import { countDaysToExam, type ExamSettings } from '@/lib/curriculum/exam-countdown';
import type { LocalDate } from '@/lib/local-date';

/** Returns text such as "162 days to YKS", or null when there is nothing to count down to. */
export function formatExamCountdown(t: Translate, settings: ExamSettings, today: LocalDate): string | null {
  const dayCount = countDaysToExam(settings, today);
  if (dayCount === null) return null;
  if (dayCount === 0) return t('subjects.countdown.examDay');
  const { examTrack } = settings;
  const examName = examTrack === 'YKS' || examTrack === 'LGS' ? examTrack : 'unnamed';
  return t(`subjects.countdown.${examName}`, { count: dayCount });
}
