import { AppleFoundationModels } from '@react-native-ai/apple';
import { Platform } from 'react-native';

import { createNativeModel } from '@/services/ai/native-model';
import { createNativeModel as createAppleModel } from '@/services/ai/native-model.ios';

jest.mock('@react-native-ai/apple', () => ({
  AppleFoundationModels: { isAvailable: jest.fn(), generateText: jest.fn() },
}));

const PROMPT = { instructions: 'Write flashcards.', input: 'Osmosis moves water.' };
const library = jest.mocked(AppleFoundationModels);

beforeEach(() => {
  library.isAvailable.mockReset().mockReturnValue(true);
  library.generateText.mockReset().mockResolvedValue([{ type: 'text', text: '{}' }]);
});

test('uses the library on iOS only', () => {
  expect(createNativeModel().isAvailable()).toBe(Platform.OS === 'ios');
});

test('asks the library on every availability check', () => {
  const model = createAppleModel();
  library.isAvailable.mockReturnValueOnce(false);

  expect([model.isAvailable(), model.isAvailable()]).toEqual([false, true]);
});

test('sends the instructions, the input last, the schema and a topK', async () => {
  const schema = { type: 'object', title: 'Note' };

  await createAppleModel().generate(PROMPT, schema);

  expect(library.generateText).toHaveBeenCalledWith(
    [
      { role: 'system', content: PROMPT.instructions },
      { role: 'user', content: PROMPT.input },
    ],
    { schema, topK: 20, temperature: 0.5 },
  );
});

test('returns only the text parts of the result', async () => {
  library.generateText.mockResolvedValue([
    { type: 'tool-call', toolName: 'search', input: '' },
    { type: 'text', text: '{"text":"Hi"}' },
  ]);

  expect(await createAppleModel().generate(PROMPT)).toBe('{"text":"Hi"}');
});

test('rejects a refusal and accepts the next call', async () => {
  const model = createAppleModel();
  library.generateText.mockRejectedValueOnce(new Error('Unsafe content'));

  await expect(model.generate(PROMPT)).rejects.toThrow('Unsafe content');
  await expect(model.generate(PROMPT)).resolves.toBe('{}');
});

test('starts a call only after the previous one has ended', async () => {
  const model = createAppleModel();
  const events = [];
  library.generateText.mockImplementation(async () => {
    events.push('start');
    await Promise.resolve();
    events.push('end');
    return [];
  });

  await Promise.all([model.generate(PROMPT), model.generate(PROMPT)]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
