import type { ReactElement } from 'react';

import { ReviewButton } from '@/components/decks/ReviewButton';
import { MascotHero } from '@/components/setup/MascotHero';
import { useDueCount } from '@/hooks/decks/useDueCount';
import { useTranslator } from '@/hooks/useTranslator';

export function AiToolsHero(): ReactElement {
  const { t } = useTranslator();
  const dueCount = useDueCount();
  return (
    <MascotHero
      pose="focus"
      title={dueCount > 0 ? t('decks.dueCards', { count: dueCount }) : t('ai.hero.title')}
      message={t('ai.hero.message')}
      action={dueCount > 0 && <ReviewButton label={t('decks.review.start')} />}
    />
  );
}
