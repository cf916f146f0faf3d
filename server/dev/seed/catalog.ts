import type { RecordOf } from '../../src/features/records/schemas.js';
import { buildRecordBase, getLocalInstant, pickInteger, type SeedScope } from './seed-values.js';
import type { SeedStudent } from './students.js';
import subjectCatalog from './subjects.json' with { type: 'json' };

export type Catalog = { subjects: RecordOf<'subjects'>[]; topics: RecordOf<'topics'>[] };

export function getSubjectKey(subjectName: string): string {
  return `subject:${subjectName}`;
}

export function getTopicKey(subjectName: string, topicName: string): string {
  return `topic:${subjectName}:${topicName}`;
}

/** The first 25–65% of each subject's topics are done. */
export function buildCatalog(student: SeedStudent, scope: SeedScope): Catalog {
  const createdAt = getLocalInstant(scope, scope.startDate, 0).toISOString();
  const catalog: Catalog = { subjects: [], topics: [] };
  for (const [order, name] of student.subjectNames.entries()) {
    const { iconName, topicNames } = subjectCatalog[name];
    const subject = { ...buildRecordBase(getSubjectKey(name), createdAt), name, order, colorIndex: order, iconName };
    const doneCount = Math.round((topicNames.length * pickInteger(`${scope.email}:${name}`, 25, 65)) / 100);
    catalog.subjects.push(subject);
    for (const [topicOrder, topicName] of topicNames.entries()) {
      catalog.topics.push({
        ...buildRecordBase(getTopicKey(name, topicName), createdAt),
        subjectId: subject.id,
        name: topicName,
        order: topicOrder,
        status: topicOrder < doneCount ? 'done' : 'not_started',
      });
    }
  }
  return catalog;
}
