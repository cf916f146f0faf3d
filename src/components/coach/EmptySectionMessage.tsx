import type { ReactElement } from 'react';

import { MascotMessage } from '@/components/ui/MascotMessage';
import { useTranslator } from '@/hooks/useTranslator';

type Props = { section: 'stats' | 'exams' | 'tasks' };

export function EmptySectionMessage({ section }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <MascotMessage
      title={t(`coach.detail.empty.${section}.title`)}
      message={t(`coach.detail.empty.${section}.message`)}
    />
  );
}
