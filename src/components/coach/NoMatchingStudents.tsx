import type { ReactElement } from 'react';

import { MascotMessage } from '@/components/ui/MascotMessage';
import { useTranslator } from '@/hooks/useTranslator';

export function NoMatchingStudents(): ReactElement {
  const { t } = useTranslator();
  return <MascotMessage pose="focus" title={t('coach.search.emptyTitle')} message={t('coach.search.emptyMessage')} />;
}
