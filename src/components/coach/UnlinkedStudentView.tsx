import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MascotMessage } from '@/components/ui/MascotMessage';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useTranslator } from '@/hooks/useTranslator';

export function UnlinkedStudentView(): ReactElement {
  const { t } = useTranslator();
  return (
    <ScreenScroll>
      <MascotMessage
        pose="break"
        title={t('coach.unlinked.title')}
        message={t('coach.unlinked.message')}
        action={{ label: t('coach.unlinked.action'), onPress: () => router.dismissTo('/coach/students') }}
      />
    </ScreenScroll>
  );
}
