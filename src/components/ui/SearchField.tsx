import type { ReactElement } from 'react';

import { useTranslator } from '@/hooks/useTranslator';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

type Props = { label: string; query: string; onChange: (query: string) => void; autoFocus?: boolean };

export function SearchField({ label, query, onChange, autoFocus }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={query}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            color="textSubdued"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
