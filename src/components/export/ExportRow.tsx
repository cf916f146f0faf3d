import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useAccountState } from '@/hooks/useAccountState';
import { useTranslator } from '@/hooks/useTranslator';
import type { ExportCollection } from '@/services/export/export-rows';
import { selectRecords } from '@/services/storage/record-selectors';

const COLLECTION_TILES = {
  focusSessions: { icon: 'time', color: 'minutes' },
  questionEntries: { icon: 'checkmark-done-circle', color: 'questions' },
  mockExams: { icon: 'document-text', color: 'primary' },
} as const;

type Props = { collection: ExportCollection; onShare: () => void };

export function ExportRow({ collection, onShare }: Props): ReactElement {
  const { t } = useTranslator();
  const recordCount = useAccountState((state) => selectRecords(state, collection).length);
  const rowProps = {
    title: t(`settings.export.collections.${collection}`),
    leading: <IconTile {...COLLECTION_TILES[collection]} />,
  };
  if (recordCount === 0) return <ListRow {...rowProps} subtitle={t('settings.export.empty')} />;

  return (
    <ListRow
      {...rowProps}
      subtitle={t('settings.export.rowCount', { count: recordCount })}
      trailing={<Icon name="share-outline" color="primary" />}
      onPress={onShare}
    />
  );
}
