import type { z } from 'zod';

import { createListJsonSchema, parseListOutput } from '@/lib/ai/model-output';
import type { NoteChunk } from '@/lib/ai/note-chunks';
import type { ModelPrompt } from '@/lib/ai/prompts';
import type { Language } from '@/lib/records';
import { getAppearance } from '@/services/account/appearance';
import type { Services } from '@/services/create-services';

import type { OnDeviceModel } from './on-device-model';

/** A call that never ends would keep the network paused. */
export const MODEL_TIMEOUT_MS = 90_000;

export type GenerationOptions = {
  signal: AbortSignal;
  /** Receives the fraction of completed model calls, within 0..1. */
  onProgress?: (progress: number) => void;
};

type ListRequest<Item> = {
  chunks: readonly NoteChunk[];
  itemSchema: z.ZodType<Item>;
  createPrompt: (chunk: NoteChunk, language: Language) => ModelPrompt;
};

/** `isPartial` means that at least one chunk gave no usable item. */
export type GeneratedList<Item> = { items: Item[]; isPartial: boolean };

/**
 * Returns the model's output, and rejects when `signal` aborts or the call times out. A refusal or any other
 * model error gives an empty string: its message may quote the prompt, so it must not reach a log.
 */
export function callModel(
  model: OnDeviceModel,
  prompt: ModelPrompt,
  outputSchema: z.core.JSONSchema.BaseSchema,
  signal: AbortSignal,
): Promise<string> {
  if (signal.aborted) return Promise.reject(new Error('signal was aborted before the model call'));
  return new Promise((resolve, reject) => {
    function removeAbortTriggers(): void {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', rejectCall);
    }
    function rejectCall(): void {
      removeAbortTriggers();
      reject(new Error(signal.aborted ? 'signal was aborted' : `model call exceeded ${MODEL_TIMEOUT_MS} ms`));
    }
    const timeoutId = setTimeout(rejectCall, MODEL_TIMEOUT_MS);
    signal.addEventListener('abort', rejectCall);
    void model
      .generate(prompt, outputSchema)
      .catch(() => '')
      .finally(removeAbortTriggers)
      .then(resolve);
  });
}

/** Calls the model once per chunk, one call at a time, with the network paused throughout. */
export function generateList<Item>(
  services: Services,
  { chunks, itemSchema, createPrompt }: ListRequest<Item>,
  { signal, onProgress }: GenerationOptions,
): Promise<GeneratedList<Item>> {
  const { language } = getAppearance(services);
  return services.networkGate.pauseDuring(async () => {
    const itemsByChunk: Item[][] = [];
    for (const chunk of chunks) {
      const outputSchema = createListJsonSchema(itemSchema, chunk.itemCount);
      const output = await callModel(services.adapters.model, createPrompt(chunk, language), outputSchema, signal);
      itemsByChunk.push(parseListOutput(output, itemSchema));
      onProgress?.(itemsByChunk.length / chunks.length);
    }
    return { items: itemsByChunk.flat(), isPartial: itemsByChunk.some((items) => items.length === 0) };
  });
}
