import { z } from 'zod';

import { aiNoteOutputSchema, parseOutput } from '@/lib/ai/model-output';
import { createAiNotePrompt, type AiNoteKind } from '@/lib/ai/prompts';
import type { StudyFacts } from '@/lib/ai/study-facts';
import type { LocalDate } from '@/lib/local-date';
import type { Language } from '@/lib/records';
import type { Services } from '@/services/create-services';
import type { AccountState } from '@/services/storage/account-state';
import { readLocalValue, type LocalValue } from '@/services/storage/local-value';

import { callModel, type GenerationOptions } from './run-generation';

/** `periodKey` is the day of a tip, or the Monday of a summary's week. */
export type AiNoteKey = { kind: AiNoteKind; periodKey: LocalDate; language: Language };

export type AiNote = AiNoteKey & {
  text: string;
  createdAt: string;
  /** The period's totals when `text` was written, which tell whether it is out of date. */
  totals: Pick<StudyFacts, 'minutes' | 'questions' | 'accuracyPercent'>;
};

const AI_NOTES: LocalValue<readonly AiNote[]> = { name: 'aiNotes', initialValue: [] };

function matchesKey(note: AiNote, { kind, periodKey, language }: AiNoteKey): boolean {
  return note.kind === kind && note.periodKey === periodKey && note.language === language;
}

export function selectAiNote(state: AccountState, key: AiNoteKey): AiNote | undefined {
  return readLocalValue(state.values, AI_NOTES).find((note) => matchesKey(note, key));
}

/** A note replaces the one with its key. A tip also replaces those of other days, which no screen shows. */
function isReplacedBy(note: AiNote, key: AiNoteKey): boolean {
  return matchesKey(note, key) || (note.kind === 'tip' && key.kind === 'tip' && note.periodKey !== key.periodKey);
}

/** Generates a tip or a summary from `facts`, stores it locally and returns its text. Rejects on invalid output. */
export async function generateAiNote(
  { adapters, networkGate, store }: Services,
  key: AiNoteKey,
  facts: StudyFacts,
  { signal }: GenerationOptions,
): Promise<string> {
  const prompt = createAiNotePrompt(key.kind, facts, key.language);
  const output = await networkGate.pauseDuring(() =>
    callModel(adapters.model, prompt, z.toJSONSchema(aiNoteOutputSchema), signal),
  );
  const parsedOutput = parseOutput(output, aiNoteOutputSchema);
  if (parsedOutput === null) throw new Error(`model output for kind ${key.kind} is not a valid note`);

  const note: AiNote = {
    ...key,
    text: parsedOutput.text,
    createdAt: new Date(adapters.clock.getNowMs()).toISOString(),
    totals: { minutes: facts.minutes, questions: facts.questions, accuracyPercent: facts.accuracyPercent },
  };
  store.setValue(AI_NOTES, [note, ...store.getValue(AI_NOTES).filter((storedNote) => !isReplacedBy(storedNote, key))]);
  return note.text;
}
