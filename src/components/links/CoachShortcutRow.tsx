import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLinks } from '@/hooks/links/useLinks';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';

export function CoachShortcutRow(): ReactElement {
  const { t } = useTranslator();
  const { data: links = [] } = useLinks();
  const hasCoach = links.length > 0;

  return (
    <ListRow
      title={t(hasCoach ? 'links.yourCoaches' : 'links.shortcut.addTitle')}
      subtitle={hasCoach ? joinDetails(links.map((link) => link.partnerName)) : t('links.shortcut.addSubtitle')}
      leading={<IconTile icon={hasCoach ? 'people' : 'person-add'} color="success" />}
      onPress={() => router.navigate('/student/coaches')}
    />
  );
}
