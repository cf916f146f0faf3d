import { AccessibilityInfo } from 'react-native';

import { useAccountState } from '@/hooks/useAccountState';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import type { AiNoteKind } from '@/lib/ai/prompts';
import { getStudyFacts } from '@/lib/ai/study-facts';
import { DAYS_PER_WEEK, shiftDate, type LocalDate } from '@/lib/local-date';
import { getAccuracy } from '@/lib/question-counts';
import { getMinutes, sumTotals } from '@/lib/study-totals';
import { generateAiNote, selectAiNote, type AiNote } from '@/services/ai/ai-notes';
import { selectActivitiesBetween, selectStudyHistory } from '@/services/storage/totals-selectors';
import { selectStoredCatalog } from '@/services/subjects/catalog-selectors';

import { useGeneration, type Generation } from './useGeneration';

type AiNoteState = {
  note: AiNote | undefined;
  hasActivity: boolean;
  isOutdated: boolean;
  generation: Generation<void>;
};

/** `periodKey` is the day of a tip, which covers the 7 days up to it, or the Monday of a summary's week. */
export function useAiNote(kind: AiNoteKind, periodKey: LocalDate): AiNoteState {
  const services = useServices();
  const today = useToday();
  const key = { kind, periodKey, language: useTranslator().language };
  const startDate = kind === 'tip' ? shiftDate(periodKey, 1 - DAYS_PER_WEEK) : periodKey;
  const note = useAccountState((state) => selectAiNote(state, key));
  const activities = useAccountState((state) =>
    selectActivitiesBetween(state, startDate, shiftDate(startDate, DAYS_PER_WEEK - 1)).filter(
      ({ date }) => date <= today,
    ),
  );
  const totals = sumTotals(activities);

  const generation = useGeneration(
    (_input: void, options) => {
      const state = services.store.getState();
      const source = { ...selectStoredCatalog(state), history: selectStudyHistory(state), today };
      return generateAiNote(services, key, getStudyFacts(source, activities, startDate), options);
    },
    (text) => AccessibilityInfo.announceForAccessibility(text),
  );

  const haveTotalsChanged =
    note !== undefined &&
    (note.totals.minutes !== getMinutes(totals) ||
      note.totals.questions !== totals.solved ||
      note.totals.accuracyPercent !== getAccuracy(totals));
  return { note, hasActivity: activities.length > 0, isOutdated: kind === 'weekly' && haveTotalsChanged, generation };
}
