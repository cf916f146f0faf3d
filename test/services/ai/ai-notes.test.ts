import { generateAiNote, selectAiNote } from '@/services/ai/ai-notes';

import { FAKE_NOTE_TEXT } from '../../support/fake-model';
import { createTestServices, restartServices } from '../../support/test-services';
import { TEST_DATE } from '../../support/test-time';

const TIP_KEY = { kind: 'tip', periodKey: TEST_DATE, language: 'en' } as const;
const WEEKLY_KEY = { kind: 'weekly', periodKey: '2027-01-04', language: 'en' } as const;
const FACTS = { minutes: 50, questions: 20 };
const OPTIONS = { signal: new AbortController().signal };

test('keeps a tip across a restart', async () => {
  const services = await createTestServices();

  await generateAiNote(services, TIP_KEY, FACTS, OPTIONS);

  const { store } = await restartServices(services);
  expect(selectAiNote(store.getState(), TIP_KEY)?.text).toBe(FAKE_NOTE_TEXT);
});

test('uploads no note', async () => {
  const services = await createTestServices({ api: {} });
  await generateAiNote(services, WEEKLY_KEY, FACTS, OPTIONS);

  await services.sync.syncNow();

  expect(services.apiRequests).toHaveLength(1);
  expect(JSON.stringify(services.apiRequests)).not.toContain(FAKE_NOTE_TEXT);
});

test('a new day’s tip replaces the old tip and keeps the summaries', async () => {
  const services = await createTestServices();
  await generateAiNote(services, WEEKLY_KEY, FACTS, OPTIONS);
  await generateAiNote(services, TIP_KEY, FACTS, OPTIONS);

  await generateAiNote(services, { ...TIP_KEY, periodKey: '2027-01-09' }, FACTS, OPTIONS);

  expect(selectAiNote(services.store.getState(), TIP_KEY)).toBeUndefined();
  expect(selectAiNote(services.store.getState(), WEEKLY_KEY)).toBeDefined();
});

test('does not select a note in another language', async () => {
  const services = await createTestServices();

  await generateAiNote(services, TIP_KEY, FACTS, OPTIONS);

  expect(selectAiNote(services.store.getState(), { ...TIP_KEY, language: 'tr' })).toBeUndefined();
});

test.each(['{"text":"  "}', '{"text":"Start wi', 'I can’t help with that.'])(
  'stores nothing for the output %s',
  async (output) => {
    const services = await createTestServices();
    jest.spyOn(services.adapters.model, 'generate').mockResolvedValue(output);

    await expect(generateAiNote(services, TIP_KEY, FACTS, OPTIONS)).rejects.toThrow('not a valid note');
    expect(selectAiNote(services.store.getState(), TIP_KEY)).toBeUndefined();
  },
);
