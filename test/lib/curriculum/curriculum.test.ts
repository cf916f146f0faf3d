import { CURRICULUM, listStarterSubjects, resolveListKey } from '@/lib/curriculum/curriculum';
import { planImport } from '@/lib/curriculum/import-plan';
import { SUBJECT_ICON_NAMES } from '@/lib/subject-style';
import { foldText } from '@/lib/text-search';
import { zSubject, zTopic } from '@/services/api/generated/zod.gen';

import { buildRecord } from '../../support/record-builders';

describe.each(CURRICULUM.subjects)('$key', (subject) => {
  test.each(['tr', 'en'] as const)('has distinct topics and fits the API limits in %s', (language) => {
    const { missingSubject, missingTopics } = planImport(subject, { subjects: [], topics: [] }, language);
    const topicRecords = missingTopics.map((topic) => buildRecord('topics', topic));

    expect(zSubject.safeParse(buildRecord('subjects', { ...missingSubject })).error).toBeUndefined();
    expect(zTopic.array().safeParse(topicRecords).error).toBeUndefined();
    expect(new Set(missingTopics.map(({ id }) => id)).size).toBe(subject.topics.length);
    expect(new Set(missingTopics.map(({ name }) => foldText(name))).size).toBe(subject.topics.length);
  });
});

test('subject keys are unique', () => {
  expect(new Set(CURRICULUM.subjects.map(({ key }) => key)).size).toBe(CURRICULUM.subjects.length);
});

test('uses only icons that the subject form offers', () => {
  expect(SUBJECT_ICON_NAMES).toEqual(expect.arrayContaining(CURRICULUM.subjects.map(({ iconName }) => iconName)));
});

test.each([
  ['TYT', 10],
  ['SAY', 15],
  ['EA', 15],
  ['SOZ', 15],
  ['DIL', 11],
  ['LGS', 6],
  ['middleSchool', 6],
  ['highSchool', 10],
  ['General', 5],
] as const)('the %s list has %i subjects', (listKey, expectedCount) => {
  expect(listStarterSubjects(listKey)).toHaveLength(expectedCount);
});

test.each([
  ['YKS', 'EA', 'EA'],
  ['YKS', null, 'TYT'],
  ['LGS', 'SAY', 'LGS'],
] as const)('track %s with preference %s opens the %s list', (examTrack, preferredKey, expectedKey) => {
  expect(resolveListKey(examTrack, preferredKey)).toBe(expectedKey);
});
