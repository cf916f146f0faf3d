import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useTranslator } from '@/hooks/useTranslator';
import type { Subject } from '@/lib/records';

import { TargetChip } from './TargetChip';

type Props = { subjects: readonly Subject[]; subjectId: string | null; onChange: (subjectId: string | null) => void };

export function LogSubjectFilter({ subjects, subjectId, onChange }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <ChipRow>
      <Chip label={t('questions.log.allSubjects')} isSelected={subjectId === null} onPress={() => onChange(null)} />
      {subjects.map(({ id }) => (
        <TargetChip
          key={id}
          target={{ subjectId: id, topicId: null }}
          isSelected={id === subjectId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
