import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../../lib/field-schemas.js';
import { messageSchema } from '../messages/schemas.js';

export const linkParamsSchema = z.object({ linkId: idSchema });

export const inviteCodeSchema = z.object({ code: z.string(), expiresAt: timestampSchema }).meta({ id: 'InviteCode' });

export const liveInviteCodeSchema = z
  .object({ inviteCode: z.union([inviteCodeSchema, z.null()]) })
  .meta({ id: 'LiveInviteCode', description: '`inviteCode` is null once the code is used or expired.' });

export const codeRedemptionSchema = z
  .object({ code: createTextSchema(1, 64).overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase()) })
  .meta({ id: 'InviteCodeRedemption', description: 'Case, spaces and hyphens in `code` are ignored.' });

export const linkSummarySchema = z
  .object({
    id: idSchema,
    partnerId: idSchema,
    partnerName: z.string(),
    createdAt: timestampSchema,
    lastMessage: z.union([messageSchema, z.null()]),
    unreadCount: z.int().min(0),
  })
  .meta({ id: 'LinkSummary', description: "The partner is the other side: a student's coach, or a coach's student." });

export const linkListSchema = z.object({ links: z.array(linkSummarySchema) }).meta({ id: 'LinkList' });

export type InviteCode = z.infer<typeof inviteCodeSchema>;
export type LinkSummary = z.infer<typeof linkSummarySchema>;
