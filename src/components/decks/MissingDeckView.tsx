import type { ReactElement } from 'react';

import { MascotMessage } from '@/components/ui/MascotMessage';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslator } from '@/hooks/useTranslator';

export function MissingDeckView(): ReactElement {
  const { t } = useTranslator();
  const goBack = useGoBack();
  return (
    <ScreenScroll>
      <MascotMessage
        pose="break"
        title={t('decks.missing.title')}
        message={t('decks.missing.message')}
        action={{ label: t('common.close'), onPress: goBack }}
      />
    </ScreenScroll>
  );
}
