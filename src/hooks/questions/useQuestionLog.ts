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

/** A shorter list can be near its start and its end at once, where unloading would cancel the next page. */
const MIN_UNLOAD_ITEM_COUNT = 200;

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
    loadOlderDays: () => {
      if (hasOlderDays) setDayCount(dayCount + LOG_PAGE_DAY_COUNT);
    },
    unloadOlderDays: () => {
      if (items.length >= MIN_UNLOAD_ITEM_COUNT) setDayCount(LOG_PAGE_DAY_COUNT);
    },
  };
}
