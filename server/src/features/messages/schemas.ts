import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../../lib/field-schemas.js';

export const newMessageSchema = z
  .object({ id: idSchema, body: createTextSchema(1, 1000) })
  .meta({ id: 'NewMessage', description: 'The client chooses `id`. Sending it again returns the stored message.' });

export const messageSchema = z
  .object({
    ...newMessageSchema.shape,
    linkId: idSchema,
    senderId: idSchema,
    sentAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'ThreadMessage' });

export const messagePageQuerySchema = z.object({
  cursor: idSchema.optional().meta({ description: '`nextCursor` of the previous page.' }),
  limit: z.coerce.number().int().min(1).max(100).default(50),
});

export const messagePageSchema = z
  .object({ messages: z.array(messageSchema), nextCursor: idSchema.nullable() })
  .meta({ id: 'MessagePage' });

export const readMarkSchema = z
  .object({ lastMessageId: idSchema })
  .meta({ id: 'ReadMark', description: 'The newest message on screen. Later ones stay unread.' });

export type NewMessage = z.infer<typeof newMessageSchema>;
export type ThreadMessage = z.infer<typeof messageSchema>;
export type MessagePageQuery = z.infer<typeof messagePageQuerySchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
