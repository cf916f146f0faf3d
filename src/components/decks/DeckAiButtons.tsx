import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useIsModelAvailable } from '@/hooks/ai/useIsModelAvailable';
import { useTranslator } from '@/hooks/useTranslator';
import { MIN_QUESTION_COUNT } from '@/lib/quiz/quiz-questions';

type Props = { deckId: string; cardCount: number };

export function DeckAiButtons({ deckId, cardCount }: Props): ReactElement | null {
  const { t } = useTranslator();
  if (!useIsModelAvailable()) return null;
  return (
    <Row style={styles.buttons}>
      <Button
        label={t('decks.detail.generate')}
        icon="sparkles"
        variant="surface"
        isCompact
        onPress={() => router.navigate(`/student/ai/flashcards?deckId=${deckId}`)}
        style={styles.button}
      />
      {cardCount >= MIN_QUESTION_COUNT && (
        <Button
          label={t('decks.detail.quiz')}
          icon="help-circle"
          variant="surface"
          isCompact
          onPress={() => router.navigate(`/student/ai/quiz?deckId=${deckId}`)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
