import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCsvExport } from '@/hooks/export/useCsvExport';
import { useTranslator } from '@/hooks/useTranslator';
import { zProfile } from '@/services/api/generated/zod.gen';
import { EXPORT_COLLECTIONS, type ExportCollection } from '@/services/export/export-rows';

import { ExportRow } from './ExportRow';

type Props = { onClose: () => void };

export function ExportSheet({ onClose }: Props): ReactElement {
  const { t, language } = useTranslator();
  const [fileLanguage, setFileLanguage] = useState(language);
  const csvExport = useCsvExport(fileLanguage);

  function shareCollection(collection: ExportCollection): void {
    // Android rejects a second share while the first is open.
    if (!csvExport.isPending) csvExport.mutate(collection);
  }

  return (
    <Sheet title={t('settings.export.title')} onClose={onClose}>
      <Text color="textSubdued">{t('settings.export.languageHint')}</Text>
      <SegmentedControl
        label={t('settings.export.language')}
        options={zProfile.shape.language.options.map((value) => ({ value, label: t(`auth.languageNames.${value}`) }))}
        value={fileLanguage}
        onChange={setFileLanguage}
      />
      {csvExport.isError && <Banner icon="alert-circle" color="danger" message={t('settings.export.failed')} />}
      <View>
        {EXPORT_COLLECTIONS.map((collection) => (
          <ExportRow key={collection} collection={collection} onShare={() => shareCollection(collection)} />
        ))}
      </View>
    </Sheet>
  );
}
