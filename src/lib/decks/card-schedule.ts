import { endOfDay, parseISO } from 'date-fns';
import { createEmptyCard, fsrs, Rating, State, type CardInput, type Grade } from 'ts-fsrs';

import type { LocalDate } from '@/lib/local-date';
import type { Flashcard } from '@/lib/records';

export const CARD_RATINGS = ['again', 'hard', 'good', 'easy'] as const;
export type CardRating = (typeof CARD_RATINGS)[number];

export type CardText = Pick<Flashcard, 'front' | 'back'>;
type ReviewState = Pick<Flashcard, 'schedule' | 'lastReviewedAt'>;
type ReviewResult = { schedule: NonNullable<Flashcard['schedule']>; lastReviewedAt: string };

const GRADES: Record<CardRating, Grade> = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
};

// With a single short step, a rated card is either requeued in the same review or due in at least a day.
const scheduler = fsrs({ learning_steps: ['1m'], relearning_steps: ['1m'] });

function toSchedulerCard({ schedule, lastReviewedAt }: ReviewState, nowMs: number): CardInput {
  if (schedule === null) return createEmptyCard(new Date(nowMs));
  return {
    due: schedule.dueAt,
    stability: schedule.stability,
    difficulty: schedule.difficulty,
    // The scheduler derives it from `last_review`.
    elapsed_days: 0,
    scheduled_days: schedule.scheduledDays,
    learning_steps: schedule.learningSteps,
    reps: schedule.reviewCount,
    lapses: schedule.lapseCount,
    state: schedule.state,
    last_review: lastReviewedAt,
  };
}

/** Returns the fields of `card` after it is rated at `nowMs`. */
export function scheduleCard(card: ReviewState, rating: CardRating, nowMs: number): ReviewResult {
  // The scheduler throws on a review that precedes the last one, which a slow clock would produce.
  const reviewedAtMs = Math.max(nowMs, card.lastReviewedAt === null ? 0 : Date.parse(card.lastReviewedAt));
  const { card: nextCard } = scheduler.next(toSchedulerCard(card, reviewedAtMs), reviewedAtMs, GRADES[rating]);
  return {
    lastReviewedAt: new Date(reviewedAtMs).toISOString(),
    schedule: {
      dueAt: nextCard.due.toISOString(),
      stability: nextCard.stability,
      difficulty: nextCard.difficulty,
      scheduledDays: nextCard.scheduled_days,
      learningSteps: nextCard.learning_steps,
      reviewCount: nextCard.reps,
      lapseCount: nextCard.lapses,
      state: nextCard.state,
    },
  };
}

/** Returns the time until `card` would be due again if it were given `rating`. */
export function getIntervalMs(card: ReviewState, rating: CardRating, nowMs: number): number {
  const { schedule, lastReviewedAt } = scheduleCard(card, rating, nowMs);
  return Date.parse(schedule.dueAt) - Date.parse(lastReviewedAt);
}

/** Returns whether the card has passed its learning step, so that its intervals are days. */
export function isCardLearned({ schedule }: ReviewState): boolean {
  return schedule?.state === State.Review;
}

/** A card is due for the whole local day on which `dueAt` falls, and a new card at once. */
export function filterDueCards(cards: readonly Flashcard[], today: LocalDate): Flashcard[] {
  const dayEnd = endOfDay(parseISO(today)).toISOString();
  return cards.filter(({ schedule }) => schedule === null || schedule.dueAt <= dayEnd);
}
