import type { ReactElement } from 'react';
import type { z } from 'zod';

import { FieldError } from '@/components/ui/FieldError';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslator } from '@/hooks/useTranslator';
import type { StringKey } from '@/i18n/translate';
import { foldText } from '@/lib/text-search';
import { createTextSchema } from '@/services/forms/field-schemas';

type Props = {
  query: string;
  existingItems: readonly { name: string }[];
  nameSchema: z.ZodString;
  labelKey: StringKey;
  onCreate: (name: string) => void;
};

/** Offers to create what the user searched for, unless it exists. */
export function CreateOption({ query, existingItems, nameSchema, labelKey, onCreate }: Props): ReactElement | null {
  const { t } = useTranslator();
  const foldedQuery = foldText(query);
  if (foldedQuery === '' || existingItems.some(({ name }) => foldText(name) === foldedQuery)) return null;

  const result = createTextSchema(t, nameSchema).safeParse(query);
  if (!result.success) return <FieldError message={result.error.issues[0]?.message} />;
  return (
    <ListRow
      title={t(labelKey, { name: result.data })}
      titleColor="primary"
      leading={<IconTile icon="add" />}
      trailing={null}
      onPress={() => onCreate(result.data)}
    />
  );
}
