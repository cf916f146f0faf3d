import { addMinutes, min, subMinutes } from 'date-fns';

import type { RecordOf } from '../../src/features/records/schemas.js';
import { countDaysBetween, shiftDate } from '../../src/lib/dates.js';
import type { Catalog } from './catalog.js';
import { buildRecordBase, getLocalInstant, pickInteger, pickItem, type SeedScope } from './seed-values.js';
import type { SeedStudent } from './students.js';

const WORK_MINUTES = 25;
const BLOCK_INTERVAL_MINUTES = 32;
const BLOCKS_PER_TOPIC = 2;
const FIRST_BLOCK_HOUR = 14;
const OPEN_TOPIC_COUNT = 2;
const WEAK_ACCURACY_PERCENT = 48;
const WEAK_TOPIC_NAMES = ['EBOB-EKOK', 'Bağıl Hareket', 'Gazlar', 'Karmaşık Sayılar', 'Kareköklü İfadeler'];
const SESSION_NOTES = [
  'Konu anlatımını bitirdim, özet çıkardım.',
  'Yanlışlarımın çözüm videolarını izledim.',
  'Çıkmış sorulara baktım, iki tanesini hocaya soracağım.',
  'Kütüphanede çalıştım, çok verimliydi.',
];

type Session = RecordOf<'focusSessions'>;
type Entry = RecordOf<'questionEntries'>;

/** Moves through a subject's done topics and the next few as `progress` goes from 0 to 1. */
function pickTopic(key: string, { subjects, topics }: Catalog, progress: number): RecordOf<'topics'> {
  // The lower of two picks favors the first subjects.
  const subjectIndex = Math.min(...['first', 'second'].map((pick) => pickInteger(key + pick, 0, subjects.length + 1)));
  const subjectTopics = topics.filter((topic) => topic.subjectId === subjects[subjectIndex % subjects.length]?.id);
  const studiedCount = subjectTopics.filter((topic) => topic.status === 'done').length + OPEN_TOPIC_COUNT;
  const endIndex = Math.ceil(Math.min(1, progress) * studiedCount);
  return pickItem(key, subjectTopics.slice(Math.max(0, endIndex - OPEN_TOPIC_COUNT), endIndex));
}

/** Today's blocks move earlier so that they have ended by now; those that would precede midnight are left out. */
function buildDaySessions(student: SeedStudent, scope: SeedScope, catalog: Catalog, dayIndex: number): Session[] {
  const localDate = shiftDate(scope.startDate, dayIndex);
  const key = `${scope.email}:${localDate}`;
  const blockCount = student.getBlockCount({ key, dayIndex, daysAgo: countDaysBetween(localDate, scope.today) });
  const midnight = getLocalInstant(scope, localDate, 0);
  const firstStart = min([
    addMinutes(midnight, FIRST_BLOCK_HOUR * 60 + pickInteger(`${key}:start`, 0, 150)),
    subMinutes(scope.now, blockCount * BLOCK_INTERVAL_MINUTES),
  ]);

  const sessions = Array.from({ length: blockCount }, (_, blockIndex): Session => {
    const topicKey = `${key}:${Math.floor(blockIndex / BLOCKS_PER_TOPIC)}`;
    const topic = pickTopic(topicKey, catalog, (dayIndex + 1) / student.historyDayCount);
    const startedAt = addMinutes(firstStart, blockIndex * BLOCK_INTERVAL_MINUTES);
    const endedAt = addMinutes(startedAt, WORK_MINUTES).toISOString();
    return {
      ...buildRecordBase(`session:${key}:${blockIndex}`, endedAt),
      subjectId: topic.subjectId,
      topicId: topic.id,
      startedAt: startedAt.toISOString(),
      endedAt,
      localDate,
      workSeconds: WORK_MINUTES * 60,
      completedBlocks: 1,
      state: 'completed',
      source: 'timer',
      note: blockIndex === BLOCKS_PER_TOPIC ? pickItem(key, SESSION_NOTES) : '',
    };
  });
  return sessions.filter((session) => session.endedAt >= midnight.toISOString());
}

function buildEntry({ id, subjectId, topicId, localDate, endedAt }: Session, accuracyPercent: number): Entry {
  const solved = pickInteger(`${id}:solved`, 18, 26);
  const correct = Math.min(
    solved,
    Math.round((solved * (accuracyPercent + pickInteger(`${id}:correct`, -6, 6))) / 100),
  );
  return {
    ...buildRecordBase(`entry:${id}`, endedAt),
    subjectId,
    topicId,
    sessionId: id,
    date: localDate,
    solved,
    correct,
    blankCount: pickInteger(`${id}:blank`, 0, Math.floor((solved - correct) / 2)),
  };
}

/** Returns the sessions from `scope.startDate` to now. A session has either a note or an entry. */
export function buildStudyHistory(
  student: SeedStudent,
  scope: SeedScope,
  catalog: Catalog,
): { focusSessions: Session[]; questionEntries: Entry[] } {
  const dayCount = countDaysBetween(scope.startDate, scope.today) + 1;
  const focusSessions = Array.from({ length: dayCount }, (_, dayIndex) =>
    buildDaySessions(student, scope, catalog, dayIndex),
  ).flat();
  const questionEntries = catalog.topics.flatMap((topic) => {
    const basePercent = WEAK_TOPIC_NAMES.includes(topic.name) ? WEAK_ACCURACY_PERCENT : student.accuracyPercent;
    return focusSessions
      .filter((session) => session.topicId === topic.id && session.note === '')
      .map((session) => buildEntry(session, basePercent + pickInteger(topic.id, -9, 9)));
  });
  return { focusSessions, questionEntries };
}
