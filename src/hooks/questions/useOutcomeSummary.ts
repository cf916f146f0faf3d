import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { ANSWER_OUTCOMES, getOutcomeCount, type QuestionCounts } from '@/lib/question-counts';

/** Returns a caption such as "22 correct · 2 wrong", without the outcomes whose count is 0. */
export function useOutcomeSummary(counts: QuestionCounts): string {
  const { t } = useTranslator();
  return joinDetails(
    ANSWER_OUTCOMES.map((outcome) => {
      const count = getOutcomeCount(counts, outcome);
      return count > 0 && t(`questions.outcomeCounts.${outcome}`, { count });
    }),
  );
}
