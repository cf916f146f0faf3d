import type { z } from 'zod';

import type { ModelPrompt } from '@/lib/ai/prompts';

/** The phone's own language model. No implementation may send or log a prompt. */
export type OnDeviceModel = {
  /** False on an unsupported phone, while the model downloads and while it is switched off. */
  isAvailable: () => boolean;
  /** Returns the model's text, which is meant to be JSON if the JSON Schema `outputSchema` is given. A refusal rejects. */
  generate: (prompt: ModelPrompt, outputSchema?: z.core.JSONSchema.BaseSchema) => Promise<string>;
};
