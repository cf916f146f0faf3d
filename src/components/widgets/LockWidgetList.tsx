import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslator } from '@/hooks/useTranslator';

type Props = { hasWidgets: boolean };

export function LockWidgetList({ hasWidgets }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <ListCard>
      {hasWidgets && (
        <ListRow
          title={t('widgets.help.ringTitle')}
          subtitle={t('widgets.help.ringSummary')}
          leading={<IconTile icon="flame" color="streak" />}
        />
      )}
      <ListRow
        title={t('widgets.help.timerTitle')}
        subtitle={t('widgets.help.timerSummary')}
        leading={<IconTile icon="timer" color="minutes" />}
      />
    </ListCard>
  );
}
