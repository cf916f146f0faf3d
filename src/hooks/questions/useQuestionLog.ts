import { useMemo, useState } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import type { LogItem } from '@/lib/questions/log-items';
import type { Subject } from '@/lib/records';
import {
  LOG_PAGE_DAY_COUNT,
  readQuestionLog,
  selectLoggedSubjects,
  selectLogTables,
} from '@/services/questions/question-log';

type QuestionLog = {
  items: LogItem[];
  subjects: Subject[];
  /** The filter; null shows every subject. */
  subjectId: string | null;
  setSubjectId: (subjectId: string | null) => void;
  loadOlderDays: () => void;
  /** Drops all but the first page, so that a counter tap stays cheap after a long scroll. */
  unloadOlderDays: () => void;
};

export function useQuestionLog(): QuestionLog {
  const tables = useAccountState(selectLogTables);
  const subjects = useAccountState(selectLoggedSubjects);
  const [selectedSubjectId, setSubjectId] = useState<string | null>(null);
  const [dayCount, setDayCount] = useState(LOG_PAGE_DAY_COUNT);
  // The filter ends when its subject or the subject's last entry is deleted.
  const subjectId = subjects.some(({ id }) => id === selectedSubjectId) ? selectedSubjectId : null;
  const { items, hasOlderDays } = useMemo(
    () => readQuestionLog(tables, { subjectId, dayCount }),
    [tables, subjectId, dayCount],
  );

  return {
    items,
    subjects,
    subjectId,
    setSubjectId,
    loadOlderDays: () => setDayCount(hasOlderDays ? dayCount + LOG_PAGE_DAY_COUNT : dayCount),
    unloadOlderDays: () => setDayCount(LOG_PAGE_DAY_COUNT),
  };
}
