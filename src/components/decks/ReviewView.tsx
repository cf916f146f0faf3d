import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useReviewSession } from '@/hooks/decks/useReviewSession';
import { useTranslator } from '@/hooks/useTranslator';

import { ProgressHeader } from './ProgressHeader';
import { ReviewStep } from './ReviewStep';
import { ReviewSummary } from './ReviewSummary';

type Props = { deckId: string | null };

export function ReviewView({ deckId }: Props): ReactElement {
  const { t } = useTranslator();
  const { session, card, canUndo, submitRating, undoRating } = useReviewSession(deckId);
  if (!card) return <ReviewSummary deckId={deckId} session={session} onUndo={canUndo ? undoRating : undefined} />;

  const { completedCount, queuedIds, ratingCount } = session;
  return (
    <>
      <ProgressHeader
        position={completedCount + 1}
        total={completedCount + queuedIds.length}
        action={
          <IconButton icon="arrow-undo" label={t('decks.review.undo')} isDisabled={!canUndo} onPress={undoRating} />
        }
      />
      <ReviewStep
        key={`${ratingCount}:${card.id}`}
        card={card}
        followingCardCount={queuedIds.length - 1}
        onRate={submitRating}
      />
    </>
  );
}
