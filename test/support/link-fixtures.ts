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

/** Returns the id of the new task. */
export async function assignTaskAs(
  { client }: TestAccount,
  student: TestAccount,
  fields: Partial<CoachTaskFields> = {},
): Promise<string> {
  const taskId = randomUUID();
  const defaults = { title: 'Paragraph practice', note: '', dueDate: null, targetQuestionCount: null };
  const recipients = [{ studentId: student.accountId, taskId }];
  await assignTasks({ client, body: { ...defaults, subject: null, topic: null, ...fields, recipients } });
  return taskId;
}
