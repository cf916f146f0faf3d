import { useState, type ReactElement } from 'react';

import { HistoryView } from '@/components/history/HistoryView';
import { SessionSheet } from '@/components/history/SessionSheet';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function HistoryRoute(): ReactElement {
  const { t } = useTranslator();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen>
      <DetailHeader
        title={t('history.title')}
        action={<IconButton icon="add" label={t('history.add')} onPress={() => setIsAdding(true)} />}
      />
      <HistoryView onAdd={() => setIsAdding(true)} />
      {isAdding && <SessionSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
