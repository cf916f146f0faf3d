import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useAccountState } from '@/hooks/useAccountState';
import { useTranslator } from '@/hooks/useTranslator';
import { selectSubjects } from '@/services/storage/record-selectors';

/** Offers the starter list until the student has a subject. */
export function StarterListCard(): ReactElement | null {
  const { t } = useTranslator();
  const hasSubjects = useAccountState((state) => selectSubjects(state).length > 0);
  if (hasSubjects) return null;

  return (
    <ListCard>
      <ListRow
        title={t('subjects.starter.title')}
        subtitle={t('subjects.starter.hint')}
        leading={<IconTile icon="library" />}
        onPress={() => router.navigate('/student/starter-list')}
      />
    </ListCard>
  );
}
