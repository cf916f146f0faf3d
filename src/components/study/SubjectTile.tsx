import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { useTheme } from '@/hooks/useTheme';
import type { Subject } from '@/lib/records';
import { toSubjectIcon } from '@/lib/subject-style';
import { getSubjectColor } from '@/theme/themes';

type Props = { subject: Pick<Subject, 'colorIndex' | 'iconName'> | undefined; size?: number };

/** `subject` is undefined when none is chosen, or when a record was pulled before its subject. */
export function SubjectTile({ subject, size }: Props): ReactElement {
  const theme = useTheme();
  if (!subject) return <IconTile icon="library" size={size} />;
  return (
    <IconTile icon={toSubjectIcon(subject.iconName)} color={getSubjectColor(theme, subject.colorIndex)} size={size} />
  );
}
