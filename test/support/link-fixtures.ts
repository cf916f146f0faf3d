import { randomUUID } from 'node:crypto';

import { assignTasks, createInviteCode, redeemInviteCode, sendThreadMessage } from '@/services/api/generated/sdk.gen';
import type { CoachTaskFields } from '@/services/api/generated/types.gen';

import type { TestAccount } from './server-accounts';

export const COACH_PROFILE = { role: 'coach', displayName: 'Murat Aydın' } as const;

/** Returns the id of the new link. */
export async function linkAccounts(coach: TestAccount, student: TestAccount): Promise<string> {
  const { data: inviteCode } = await createInviteCode({ client: student.client });
  const { data: link } = await redeemInviteCode({ client: coach.client, body: { code: inviteCode.code } });
  return link.id;
}

export async function sendMessagesAs({ client }: TestAccount, linkId: string, bodies: string[]): Promise<void> {
  for (const body of bodies) await sendThreadMessage({ client, path: { linkId }, body: { id: randomUUID(), body } });
}

/** Returns the id of the new task, which is the same in each student's account. */
export async function assignGroupTaskAs(
  { client }: TestAccount,
  students: TestAccount[],
  fields: Partial<CoachTaskFields> = {},
): Promise<string> {
  const taskId = randomUUID();
  const defaults = { title: 'Paragraph practice', note: '', dueDate: null, targetQuestionCount: null };
  const recipients = students.map(({ accountId }) => ({ studentId: accountId, taskId }));
  await assignTasks({ client, body: { ...defaults, subject: null, topic: null, ...fields, recipients } });
  return taskId;
}

/** Returns the id of the new task. */
export function assignTaskAs(
  coach: TestAccount,
  student: TestAccount,
  fields?: Partial<CoachTaskFields>,
): Promise<string> {
  return assignGroupTaskAs(coach, [student], fields);
}
