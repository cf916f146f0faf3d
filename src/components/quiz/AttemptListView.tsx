import type { ReactElement } from 'react';

import { CardListView } from '@/components/ui/CardListView';
import { useAccountState } from '@/hooks/useAccountState';
import { selectQuizAttempts } from '@/services/quiz/attempt-selectors';

import { AttemptRow } from './AttemptRow';
import { NoAttemptMessage } from './NoAttemptMessage';

export function AttemptListView(): ReactElement {
  const attempts = useAccountState(selectQuizAttempts);
  return (
    <CardListView items={attempts} renderRow={(attempt) => <AttemptRow attempt={attempt} />}>
      {attempts.length === 0 && <NoAttemptMessage />}
    </CardListView>
  );
}
