import type { LocalDate } from '@/lib/local-date';
import type { ExamTrack, Language, Profile, Subject } from '@/lib/records';

import curriculumFile from '../../../assets/curriculum.json';

/** Record ids derive from `key`, so a key never changes, even when the names do. */
export type CurriculumTopic = Record<Language, string> & { key: string };

export type CurriculumSubject = CurriculumTopic &
  Pick<Subject, 'colorIndex' | 'iconName'> & { listKeys: readonly string[]; topics: readonly CurriculumTopic[] };

type Curriculum = {
  examYear: number;
  examDates: Partial<Record<ExamTrack, LocalDate>>;
  subjects: readonly CurriculumSubject[];
};

export const CURRICULUM: Curriculum = curriculumFile;

const FIELD_LIST_KEYS = ['SAY', 'EA', 'SOZ', 'DIL'] as const;

/** The starter lists that each track offers, the default first. */
export const STARTER_LIST_KEYS = {
  YKS: ['TYT', ...FIELD_LIST_KEYS],
  LGS: ['LGS'],
  School: ['middleSchool', 'highSchool'],
  General: ['General'],
} as const satisfies Record<ExamTrack, readonly string[]>;

export type StarterListKey = (typeof STARTER_LIST_KEYS)[ExamTrack][number];

/** Returns `preferredKey` if `examTrack` offers that list, else the track's default. */
export function resolveListKey(examTrack: ExamTrack, preferredKey: StarterListKey | null): StarterListKey {
  const listKeys = STARTER_LIST_KEYS[examTrack];
  return listKeys.find((listKey) => listKey === preferredKey) ?? listKeys[0];
}

export function toExamField(listKey: StarterListKey): Profile['examField'] {
  return FIELD_LIST_KEYS.find((examField) => examField === listKey) ?? null;
}

export function listStarterSubjects(listKey: StarterListKey): CurriculumSubject[] {
  return CURRICULUM.subjects.filter((subject) => subject.listKeys.includes(listKey));
}
