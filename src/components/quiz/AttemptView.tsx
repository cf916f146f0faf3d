import { useState, type ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useTranslator } from '@/hooks/useTranslator';
import { isAnsweredCorrectly } from '@/lib/quiz/quiz-questions';
import type { QuizAttempt } from '@/lib/records';

import { AnsweredItemCard } from './AnsweredItemCard';
import { NoAttemptMessage } from './NoAttemptMessage';
import { ScoreHero } from './ScoreHero';

type Props = { attempt: QuizAttempt | undefined };

/** The score and the mistakes of an attempt. The correct answers open on request. */
export function AttemptView({ attempt }: Props): ReactElement {
  const { t } = useTranslator();
  const [areCorrectItemsShown, setAreCorrectItemsShown] = useState(false);
  if (attempt?.deletedAt !== null) {
    return (
      <ScreenScroll>
        <NoAttemptMessage />
      </ScreenScroll>
    );
  }

  const correctItems = attempt.items.filter(isAnsweredCorrectly);
  const mistakes = attempt.items.filter((item) => !isAnsweredCorrectly(item));
  return (
    <ScreenScroll>
      <ScoreHero attempt={attempt} />
      {mistakes.length > 0 && <SectionTitle title={t('ai.quiz.mistakes')} />}
      {mistakes.map((item, index) => (
        <AnsweredItemCard key={index} item={item} />
      ))}
      {correctItems.length > 0 && (
        <ListCard>
          <ListRow
            title={t('ai.quiz.correctAnswers')}
            subtitle={t('common.units.questions', { count: correctItems.length })}
            leading={<IconTile icon="checkmark-done" color="success" />}
            trailing={
              <Icon name={areCorrectItemsShown ? 'chevron-up' : 'chevron-down'} size={18} color="textSubdued" />
            }
            aria-expanded={areCorrectItemsShown}
            onPress={() => setAreCorrectItemsShown(!areCorrectItemsShown)}
          />
        </ListCard>
      )}
      {areCorrectItemsShown && correctItems.map((item, index) => <AnsweredItemCard key={index} item={item} />)}
    </ScreenScroll>
  );
}
