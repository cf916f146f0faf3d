import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useIsModelAvailable } from '@/hooks/ai/useIsModelAvailable';
import { useDueCount } from '@/hooks/decks/useDueCount';
import { useTranslator } from '@/hooks/useTranslator';

export function AiShortcutRow(): ReactElement {
  const { t } = useTranslator();
  const dueCount = useDueCount();
  const hint = t(useIsModelAvailable() ? 'ai.shortcutHint' : 'ai.shortcutHintWithoutModel');
  return (
    <ListRow
      title={t('ai.title')}
      subtitle={dueCount > 0 ? t('decks.dueCards', { count: dueCount }) : hint}
      leading={<IconTile icon="sparkles" color="minutes" />}
      onPress={() => router.navigate('/student/ai')}
    />
  );
}
