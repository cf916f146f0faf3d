import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useTranslator } from '@/hooks/useTranslator';
import { zProfile } from '@/services/api/generated/zod.gen';
import { createTextSchema } from '@/services/forms/field-schemas';

export type NameForm = UseFormReturn<{ displayName: string }>;

export function useNameForm(initialName: string): NameForm {
  const { t } = useTranslator();
  const schema = z.object({ displayName: createTextSchema(t, zProfile.shape.displayName) });
  return useForm({ resolver: zodResolver(schema), defaultValues: { displayName: initialName } });
}
