import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { Language } from '@/lib/records';
import type { ExportCollection } from '@/services/export/export-rows';
import { shareExport } from '@/services/export/share-export';

export function useCsvExport(language: Language): UseMutationResult<void, Error, ExportCollection> {
  const services = useServices();
  return useMutation({ mutationFn: (collection: ExportCollection) => shareExport(services, collection, language) });
}
