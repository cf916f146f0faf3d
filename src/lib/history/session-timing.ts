import { parseISO } from 'date-fns';

import type { LocalDate } from '../local-date';
import type { FocusSession } from '../records';
import { toTimeOfDay } from '../settings/time-of-day';
import { getMinutes } from '../study-totals';

/** A session's time as its form shows it. `endTime` is `HH:mm` on `date`, the day that the session counts toward. */
export type TimingValues = { date: LocalDate; endTime: string; minutes: number };

export type SessionTiming = Pick<FocusSession, 'startedAt' | 'endedAt' | 'localDate' | 'workSeconds'>;

export function toTimingValues(session: Omit<SessionTiming, 'startedAt'>): TimingValues {
  return {
    date: session.localDate,
    endTime: toTimeOfDay(new Date(session.endedAt)),
    minutes: Math.max(1, getMinutes(session)),
  };
}

/** The form rounds to minutes, so each part that it leaves unchanged keeps the exact value of `session`. */
export function resolveSessionTiming({ date, endTime, minutes }: TimingValues, session?: SessionTiming): SessionTiming {
  const storedValues = session && toTimingValues(session);
  const isEndUnchanged = session && date === storedValues?.date && endTime === storedValues.endTime;
  const isLengthUnchanged = session && minutes === storedValues?.minutes;
  const endedAt = isEndUnchanged ? session.endedAt : parseISO(`${date}T${endTime}`).toISOString();
  const workSeconds = isLengthUnchanged ? session.workSeconds : minutes * 60;
  const derivedStartedAt = new Date(Date.parse(endedAt) - workSeconds * 1000).toISOString();
  const startedAt = isEndUnchanged && isLengthUnchanged ? session.startedAt : derivedStartedAt;
  return { startedAt, endedAt, localDate: date, workSeconds };
}
