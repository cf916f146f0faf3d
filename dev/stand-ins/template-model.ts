import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ModelPrompt } from '@/lib/ai/prompts';
import type { StudyFacts } from '@/lib/ai/study-facts';
import type { OnDeviceModel } from '@/services/ai/on-device-model';

import { buildSummaryText, buildTipText, extractCards, extractQuestions } from './model-templates';

export type ModelMode = 'available' | 'unavailable' | 'malformed';

type ModelState = {
  mode: ModelMode;
  /** While true, no call ends. Tests use it to act in the middle of a generation. */
  isSuspended: boolean;
};

const CALL_DURATION_MS = 900;

const listJsonSchema = z.object({ properties: z.object({ items: z.object({ maxItems: z.number() }) }) });

function buildOutput({ instructions, input }: ModelPrompt, outputSchema?: z.core.JSONSchema.BaseSchema): object {
  const language = instructions.includes('Turkish') ? 'tr' : 'en';
  if (outputSchema?.title === 'Note') {
    const buildText = instructions.includes('study tip') ? buildTipText : buildSummaryText;
    return { text: buildText(JSON.parse(input) as StudyFacts)[language] };
  }
  const { maxItems } = listJsonSchema.parse(outputSchema).properties.items;
  const buildItems = outputSchema?.title === 'QuestionList' ? extractQuestions : extractCards;
  return { items: buildItems(input, language).slice(0, maxItems) };
}

/** Fills sentence templates from the prompt's input. It is no language model, and shows the flow only. */
export function createTemplateModel(): OnDeviceModel & { state: StoreApi<ModelState> } {
  const state = createStore<ModelState>(() => ({ mode: 'available', isSuspended: false }));
  return {
    state,
    isAvailable: () => state.getState().mode !== 'unavailable',
    async generate(prompt, outputSchema) {
      do {
        await new Promise((resolve) => setTimeout(resolve, CALL_DURATION_MS));
      } while (state.getState().isSuspended);
      const output = JSON.stringify(buildOutput(prompt, outputSchema));
      return state.getState().mode === 'malformed' ? output.slice(0, output.length / 2) : output;
    },
  };
}
