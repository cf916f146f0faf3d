import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useTranslator } from '@/hooks/useTranslator';
import { TOPIC_FILTERS, type TopicFilter } from '@/lib/subjects/topic-progress';

type Props = { filter: TopicFilter; onChange: (filter: TopicFilter) => void };

export function TopicFilterChips({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <ChipRow>
      {TOPIC_FILTERS.map((option) => (
        <Chip
          key={option}
          label={t(`subjects.filters.${option}`)}
          isSelected={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
