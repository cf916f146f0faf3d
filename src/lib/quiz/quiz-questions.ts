import { removeDuplicates, type QuestionOutput } from '@/lib/ai/model-output';
import { MAX_NOTES_LENGTH } from '@/lib/ai/note-chunks';
import type { CardText } from '@/lib/decks/card-schedule';
import type { QuizAttempt } from '@/lib/records';
import { hasLowAccuracy } from '@/lib/subjects/topic-progress';
import { foldText } from '@/lib/text-search';
import type { QuizItem } from '@/services/api/generated/types.gen';
import { zQuizItem } from '@/services/api/generated/zod.gen';

export const MIN_QUESTION_COUNT = 5;
export const QUESTION_COUNT_OPTIONS = [MIN_QUESTION_COUNT, 6, 8, 10];
export const OPTION_LETTERS = 'ABCD';

export type QuizQuestion = Omit<QuizItem, 'chosenIndex'>;

/** Returns a number within 0..1, like `Math.random`. */
type GetRandom = () => number;

function shuffleItems<Item>(items: readonly Item[], getRandom: GetRandom): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}

function shuffleOptions({ question, options, answerIndex }: QuestionOutput, getRandom: GetRandom): QuizQuestion {
  const shuffledOptions = zQuizItem.shape.options.parse(shuffleItems(options, getRandom));
  return {
    question,
    options: shuffledOptions,
    answerIndex: shuffledOptions.findIndex((option) => option === options[answerIndex]),
  };
}

/** Returns up to `questionCount` distinct questions in random order, each with its options shuffled. */
export function assembleQuiz(
  outputs: readonly QuestionOutput[],
  questionCount: number,
  getRandom: GetRandom,
): QuizQuestion[] {
  const distinctOutputs = removeDuplicates(outputs, ({ question }) => foldText(question));
  return shuffleItems(distinctOutputs, getRandom)
    .slice(0, questionCount)
    .map((output) => shuffleOptions(output, getRandom));
}

/** Returns a random sample of `cards`, one a line, that fits the limit of typed notes. */
export function convertCardsToNotes(cards: readonly CardText[], getRandom: GetRandom): string {
  let notes = '';
  for (const { front, back } of shuffleItems(cards, getRandom)) {
    const line = `${front} — ${back}`.replace(/\s+/g, ' ');
    if (notes.length + line.length > MAX_NOTES_LENGTH) break;
    notes += `${line}\n`;
  }
  return notes.trim();
}

export function isAnsweredCorrectly({ answerIndex, chosenIndex }: QuizItem): boolean {
  return chosenIndex === answerIndex;
}

export type ScoreBand = 'perfect' | 'good' | 'low';

export function getScoreBand({ score, items }: Pick<QuizAttempt, 'score' | 'items'>): ScoreBand {
  if (score === items.length) return 'perfect';
  return hasLowAccuracy({ solved: items.length, correct: score, blankCount: 0 }) ? 'low' : 'good';
}
