import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';

type Props = { deckId?: string };

/** A hero card's button that reviews the deck `deckId`, or all decks. */
export function ReviewButton({ deckId }: Props): ReactElement {
  const { t } = useTranslator();
  const { isDark } = useTheme();
  return (
    <Button
      label={t('decks.review.start')}
      icon="play"
      variant={isDark ? 'primary' : 'surface'}
      onPress={() => router.navigate({ pathname: '/student/decks/review', params: deckId ? { deckId } : {} })}
    />
  );
}
