import { randomUUID } from 'node:crypto';

import { coachLinks } from '../../src/db/schema/index.js';
import type { CoachTask, CoachTaskFields } from '../../src/features/coach/task-schemas.js';
import type { CollectionName, RecordOf } from '../../src/features/records/schemas.js';
import { buildRecord, NOW } from './records.js';
import type { startTestApi, TestUser } from './test-api.js';

type TestApi = Awaited<ReturnType<typeof startTestApi>>;
type ProfileFields = Partial<RecordOf<'profiles'>>;

export async function signInStudent(api: TestApi, fields: ProfileFields = {}): Promise<TestUser> {
  const user = await api.signIn();
  await user.sync({ profiles: [buildRecord('profiles', { id: user.accountId, ...fields })] });
  return user;
}

export function signInCoach(api: TestApi, fields: ProfileFields = {}): Promise<TestUser> {
  return signInStudent(api, { displayName: 'Murat', role: 'coach', ...fields });
}

export async function requestInviteCode(student: TestUser): Promise<string> {
  const response: { body: { code: string } } = await student.http.post('/invite-code').expect(200);
  return response.body.code;
}

/** Links through an invite code and returns the link's id. */
export async function linkUsers(coach: TestUser, student: TestUser): Promise<string> {
  const code = await requestInviteCode(student);
  const response: { body: { id: string } } = await coach.http.post('/links').send({ code }).expect(200);
  return response.body.id;
}

export async function signInLinkedPair(api: TestApi, studentFields?: ProfileFields, coachFields?: ProfileFields) {
  const [student, coach] = await Promise.all([signInStudent(api, studentFields), signInCoach(api, coachFields)]);
  return { coach, student, linkId: await linkUsers(coach, student) };
}

/** Fills the coach's roster with accounts that have no profile, which is quicker than redeeming codes. */
export async function insertLinks(api: TestApi, coach: TestUser, linkCount: number): Promise<void> {
  for (let index = 0; index < linkCount; index++) {
    const { accountId: studentId } = await api.signIn();
    await api.database
      .insert(coachLinks)
      .values({ id: randomUUID(), coachId: coach.accountId, studentId, status: 'active', createdAt: new Date(NOW) });
  }
}

export function buildTaskFields(fields: Partial<CoachTaskFields> = {}): CoachTaskFields {
  return {
    title: '40 soru çöz',
    note: '',
    dueDate: null,
    targetQuestionCount: null,
    subject: null,
    topic: null,
    ...fields,
  };
}

export function buildAssignment(students: TestUser[], fields?: Partial<CoachTaskFields>) {
  const recipients = students.map((student) => ({ studentId: student.accountId, taskId: randomUUID() }));
  return { ...buildTaskFields(fields), recipients };
}

export async function assignOneTask(
  coach: TestUser,
  student: TestUser,
  fields?: Partial<CoachTaskFields>,
): Promise<CoachTask> {
  const response: { body: { tasks: [CoachTask] } } = await coach.http
    .post('/coach/tasks')
    .send(buildAssignment([student], fields))
    .expect(200);
  return response.body.tasks[0];
}

/** Returns the message's id. */
export async function postThreadMessage(sender: TestUser, linkId: string, body = 'Merhaba'): Promise<string> {
  const id = randomUUID();
  await sender.http.post(`/links/${linkId}/messages`).send({ id, body }).expect(200);
  return id;
}

/** Returns the records that a new device of `user` would show. */
export async function pullLiveRecords<Name extends CollectionName>(
  user: TestUser,
  name: Name,
): Promise<RecordOf<Name>[]> {
  const { changes } = await user.sync();
  return (changes[name] ?? []).filter((record) => record.deletedAt === null);
}
