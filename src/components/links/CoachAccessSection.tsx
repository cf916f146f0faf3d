import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useTranslator } from '@/hooks/useTranslator';

const ACCESS_ROWS = [
  { name: 'visible', icon: 'eye', color: 'questions' },
  { name: 'hidden', icon: 'eye-off', color: 'minutes' },
  { name: 'control', icon: 'shield-checkmark', color: 'success' },
] as const;

export function CoachAccessSection(): ReactElement {
  const { t } = useTranslator();
  return (
    <>
      <SectionTitle title={t('links.access.title')} />
      <ListCard>
        {ACCESS_ROWS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            title={t(`links.access.${name}Title`)}
            subtitle={t(`links.access.${name}`)}
            leading={<IconTile icon={icon} color={color} />}
          />
        ))}
      </ListCard>
    </>
  );
}
