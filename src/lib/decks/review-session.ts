import type { Flashcard } from '@/lib/records';

import { isCardLearned, type CardRating } from './card-schedule';

export type ReviewSession = {
  /** The cards that are still to be shown, in order. */
  queuedIds: readonly string[];
  ratedAgainIds: readonly string[];
  completedCount: number;
  /** Of the completed cards, those that were never rated Again. */
  recalledCount: number;
  ratingCount: number;
};

export function createReviewSession(cards: readonly Flashcard[]): ReviewSession {
  return {
    queuedIds: cards.map(({ id }) => id),
    ratedAgainIds: [],
    completedCount: 0,
    recalledCount: 0,
    ratingCount: 0,
  };
}

/** Completes `ratedCard`, or queues it again while it is being learned. Cards before it were deleted and are dropped. */
export function advanceReviewSession(session: ReviewSession, ratedCard: Flashcard, rating: CardRating): ReviewSession {
  const queuedIds = session.queuedIds.slice(session.queuedIds.indexOf(ratedCard.id) + 1);
  const ratedAgainIds = rating === 'again' ? [...session.ratedAgainIds, ratedCard.id] : session.ratedAgainIds;
  const nextSession = { ...session, queuedIds, ratedAgainIds, ratingCount: session.ratingCount + 1 };
  if (!isCardLearned(ratedCard)) return { ...nextSession, queuedIds: [...queuedIds, ratedCard.id] };
  return {
    ...nextSession,
    completedCount: session.completedCount + 1,
    recalledCount: session.recalledCount + (ratedAgainIds.includes(ratedCard.id) ? 0 : 1),
  };
}
