import type { ReactElement } from 'react';

import { useReviewSession } from '@/hooks/decks/useReviewSession';

import { ProgressHeader } from './ProgressHeader';
import { ReviewStep } from './ReviewStep';
import { ReviewSummary } from './ReviewSummary';

type Props = { deckId: string | null };

export function ReviewView({ deckId }: Props): ReactElement {
  const { session, card, submitRating } = useReviewSession(deckId);
  if (!card) return <ReviewSummary deckId={deckId} session={session} />;

  const { completedCount, queuedIds, ratingCount } = session;
  return (
    <>
      <ProgressHeader position={completedCount + 1} total={completedCount + queuedIds.length} />
      <ReviewStep
        key={`${ratingCount}:${card.id}`}
        card={card}
        followingCardCount={queuedIds.length - 1}
        onRate={submitRating}
      />
    </>
  );
}
