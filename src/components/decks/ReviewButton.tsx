import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useTheme } from '@/hooks/useTheme';

type Props = { label: string; deckId?: string };

/** A hero card's button that reviews the deck `deckId`, or all decks. */
export function ReviewButton({ label, deckId }: Props): ReactElement {
  const { isDark } = useTheme();
  return (
    <Button
      label={label}
      icon="play"
      variant={isDark ? 'primary' : 'surface'}
      onPress={() => router.navigate({ pathname: '/student/decks/review', params: deckId ? { deckId } : {} })}
    />
  );
}
