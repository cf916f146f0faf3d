import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { SubjectSummary } from '@/lib/study-catalog';
import { toSubjectIcon, type SubjectIconName } from '@/lib/subject-style';
import { getSubjectColor, type Color } from '@/theme/themes';

type LegendEntry = { key: string; title: string; icon: SubjectIconName | 'document-text' | 'library'; color: Color };

/** Returns a lookup of a subject's name, icon and color in charts. A `subjectId` of null stands for mock exams. */
export function useSubjectLegend(subjects: readonly SubjectSummary[]): (subjectId: string | null) => LegendEntry {
  const { t } = useTranslator();
  const theme = useTheme();

  return (subjectId) => {
    if (subjectId === null)
      return { key: 'mockExams', title: t('stats.mockExams'), icon: 'document-text', color: theme.colors.textSubdued };
    const subject = subjects.find(({ id }) => id === subjectId);
    // A session or an entry can be pulled before its subject.
    if (!subject)
      return { key: subjectId, title: t('stats.unknownSubject'), icon: 'library', color: theme.colors.outline };
    return {
      key: subjectId,
      title: subject.name,
      icon: toSubjectIcon(subject.iconName),
      color: getSubjectColor(theme, subject.colorIndex),
    };
  };
}
