import { AppleFoundationModels } from '@react-native-ai/apple';

import type { OnDeviceModel } from './on-device-model';

/** Without `topK` sampling is greedy, and a retry would repeat the same unusable output. */
const SAMPLING_OPTIONS = { topK: 20, temperature: 0.5 };

const generateText: OnDeviceModel['generate'] = async ({ instructions, input }, schema) => {
  const parts = await AppleFoundationModels.generateText(
    [
      { role: 'system', content: instructions },
      { role: 'user', content: input },
    ],
    { ...SAMPLING_OPTIONS, schema },
  );
  return parts
    .filter((part) => part.type === 'text')
    .map(({ text }) => text)
    .join('');
};

export function createNativeModel(): OnDeviceModel {
  let previousCall: Promise<unknown> = Promise.resolve();
  return {
    isAvailable: () => AppleFoundationModels.isAvailable(),
    // The library cannot cancel a call, so calls are serialized: one may still run after its caller aborted.
    generate(prompt, outputSchema) {
      const call = previousCall.then(() => generateText(prompt, outputSchema));
      previousCall = Promise.allSettled([call]);
      return call;
    },
  };
}
