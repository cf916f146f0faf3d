import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useTranslator } from '@/hooks/useTranslator';
import type { FieldsOf } from '@/lib/records';
import { createDeckSchema, type DeckInput } from '@/services/decks/deck-schemas';

export function useDeckForm(defaultValues: DeckInput): UseFormReturn<DeckInput, unknown, FieldsOf<'decks'>> {
  const { t } = useTranslator();
  return useForm({ mode: 'onChange', resolver: zodResolver(createDeckSchema(t)), defaultValues });
}
