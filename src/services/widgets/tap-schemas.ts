import { z } from 'zod';

/** Swift's encoder omits a null `topicId`. */
const tapSchema = z.object({
  outcome: z.enum(['correct', 'wrong']),
  target: z.object({ accountId: z.string(), subjectId: z.string(), topicId: z.string().nullable().default(null) }),
  tappedAtMs: z.number(),
});

/** What SharedStore.swift queues on iOS. */
export const queuedTapsSchema = z.array(tapSchema.extend({ sequence: z.int() }));

/** A counter button's click data after QuestionCounter.java has added `tapId` and `tappedAtMs`. */
export const androidTapSchema = tapSchema.extend({ tapId: z.string() });

export type AndroidTap = z.infer<typeof androidTapSchema>;
