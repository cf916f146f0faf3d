import type { Translator } from '@/i18n/translator';
import type { AttentionReason } from '@/lib/coach/attention';
import type { ExamChoice } from '@/lib/coach/exam-groups';

/** A profile can keep its `examField` after leaving the YKS track. */
export function formatExamChoice({ t }: Translator, { examTrack, examField }: ExamChoice): string {
  return examTrack === 'YKS' && examField
    ? t(`subjects.starter.lists.${examField}`)
    : t(`common.examTracks.${examTrack}`);
}

export function formatAttentionReason({ t, formatPercent }: Translator, reason: AttentionReason): string {
  switch (reason.kind) {
    case 'noSessions':
      return t('coach.attention.noSessions');
    case 'inactive':
      return t('coach.attention.inactive', { count: reason.dayCount });
    case 'minutesDrop':
      return t('coach.attention.minutesDrop', { percent: formatPercent(reason.percent) });
    case 'overdueTasks':
      return t('coach.attention.overdueTasks', { count: reason.taskCount });
  }
}
