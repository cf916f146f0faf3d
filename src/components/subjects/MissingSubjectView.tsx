import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MascotMessage } from '@/components/ui/MascotMessage';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useTranslator } from '@/hooks/useTranslator';

export function MissingSubjectView(): ReactElement {
  const { t } = useTranslator();
  return (
    <ScreenScroll>
      <MascotMessage
        title={t('subjects.missing.title')}
        message={t('subjects.missing.message')}
        action={{ label: t('picker.allSubjects'), onPress: () => router.dismissTo('/student/subjects') }}
      />
    </ScreenScroll>
  );
}
