import type { ReactElement } from 'react';

import { ChipRow } from '@/components/ui/ChipRow';
import { useAccountState } from '@/hooks/useAccountState';
import type { StudyTarget } from '@/lib/records';
import { isSameTarget, selectRecentTargets } from '@/services/study/last-target';

import { TargetChip } from './TargetChip';

type Props = { value: StudyTarget | null; onChange: (value: StudyTarget) => void };

/** Renders nothing unless a recent target differs from `value`. */
export function RecentTargetChips({ value, onChange }: Props): ReactElement | null {
  const recentTargets = useAccountState(selectRecentTargets);
  const isSelected = (target: StudyTarget): boolean => value !== null && isSameTarget(target, value);
  if (recentTargets.every(isSelected)) return null;

  return (
    <ChipRow>
      {recentTargets.map((target) => (
        <TargetChip
          key={target.topicId ?? target.subjectId}
          target={target}
          isSelected={isSelected(target)}
          onPress={() => onChange(target)}
        />
      ))}
    </ChipRow>
  );
}
