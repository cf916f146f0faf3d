import { z } from 'zod';

/** What a counter button sends. Swift's encoder omits a null `topicId`. */
export const counterPressSchema = z.object({
  outcome: z.enum(['correct', 'wrong']),
  target: z.object({ accountId: z.string(), subjectId: z.string(), topicId: z.string().nullable().default(null) }),
});

export const queuedTapsSchema = z.array(counterPressSchema.extend({ sequence: z.int(), tappedAtMs: z.number() }));
