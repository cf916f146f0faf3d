import type { OnDeviceModel } from '@/services/ai/on-device-model';

export const FAKE_CARDS = [
  { front: 'Which organelle makes ATP?', back: 'The mitochondrion' },
  { front: 'Which organelle makes proteins?', back: 'The ribosome' },
  { front: 'Where is DNA kept?', back: 'In the nucleus' },
];

export const FAKE_QUESTIONS = [1, 2, 3, 4, 5].map((questionNumber) => ({
  question: `Sample question ${questionNumber}?`,
  options: ['Right option', 'First distractor', 'Second distractor', 'Third distractor'],
  answerIndex: 0,
}));

export const FAKE_NOTE_TEXT = 'Start with derivatives today.';

const OUTPUTS_BY_SCHEMA_TITLE: Record<string, object> = {
  FlashcardList: { items: FAKE_CARDS },
  QuestionList: { items: FAKE_QUESTIONS },
  Note: { text: FAKE_NOTE_TEXT },
};

/** Returns fixed JSON for each output schema. A test replaces either method with `jest.spyOn`. */
export function createFakeModel(): OnDeviceModel {
  return {
    isAvailable: () => true,
    generate: async (_prompt, outputSchema) => JSON.stringify(OUTPUTS_BY_SCHEMA_TITLE[outputSchema?.title ?? 'Note']),
  };
}
