import { createTranslate } from '@/i18n/translate';
import { serializeCsv } from '@/lib/export/csv';
import { toLocalDate } from '@/lib/local-date';
import type { Language } from '@/lib/records';
import type { Services } from '@/services/create-services';

import { listExportRows, type ExportCollection } from './export-rows';

/** Opens the share sheet with `collection` as a CSV file whose headers and separators follow `language`. */
export function shareExport(
  { store, adapters }: Services,
  collection: ExportCollection,
  language: Language,
): Promise<void> {
  const t = createTranslate(language, String);
  const today = toLocalDate(adapters.clock.getNowMs());
  const fileName = `tane-${t(`settings.export.fileNames.${collection}`)}-${today}.csv`;
  return adapters.sharing.shareCsvFile(
    fileName,
    serializeCsv(listExportRows(store.getState(), collection, t), language),
  );
}
