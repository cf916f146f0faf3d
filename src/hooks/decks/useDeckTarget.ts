import { useRecord } from '@/hooks/useRecord';
import type { Deck, StudyTarget } from '@/lib/records';

/** Returns the deck's topic with its subject; null if it has none or the topic has not been pulled yet. */
export function useDeckTarget(deck: Deck | undefined): StudyTarget | null {
  const topic = useRecord('topics', deck?.topicId ?? null);
  return topic ? { subjectId: topic.subjectId, topicId: topic.id } : null;
}
