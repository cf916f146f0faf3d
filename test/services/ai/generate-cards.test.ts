import { setAppearance } from '@/services/account/appearance';
import { generateCards } from '@/services/ai/generate-cards';
import { selectRecords } from '@/services/storage/record-selectors';

import { FAKE_CARDS } from '../../support/fake-model';
import { createTestServices } from '../../support/test-services';

const NOTES = 'Osmosis moves water.';
const TWO_CHUNK_NOTES = `${NOTES} `.repeat(100);
const OPTIONS = { signal: new AbortController().signal };
const [CARD] = FAKE_CARDS;

async function createFixture() {
  const services = await createTestServices();
  return { services, generate: jest.spyOn(services.adapters.model, 'generate') };
}

test('returns the cards without storing them', async () => {
  const { services } = await createFixture();

  expect(await generateCards(services, NOTES, 10, OPTIONS)).toEqual({ items: FAKE_CARDS, isPartial: false });
  expect(selectRecords(services.store.getState(), 'cards')).toEqual([]);
});

test.each([
  ['truncated JSON', '{"items":[{"front":"Osmosis","back":"Mov'],
  ['an empty list', '{"items":[]}'],
  ['a refusal in prose', 'I’m sorry, but I can’t help with that.'],
  ['JSON of another shape', '[1, 2]'],
])('rejects %s', async (_name, output) => {
  const { services, generate } = await createFixture();
  generate.mockResolvedValue(output);

  await expect(generateCards(services, NOTES, 10, OPTIONS)).rejects.toThrow('0 valid cards');
});

test('rejects a guardrail refusal without quoting the notes', async () => {
  const { services, generate } = await createFixture();
  generate.mockRejectedValue(new Error(`Unsafe content: ${NOTES}`));

  await expect(generateCards(services, NOTES, 10, OPTIONS)).rejects.toEqual(
    new Error('model output holds 0 valid cards'),
  );
});

test.each([
  ['an exact duplicate', CARD],
  ['a duplicate in other case and spacing', { front: ` ${CARD.front.toUpperCase()}`, back: CARD.back.toLowerCase() }],
  ['a second answer to the same front', { front: CARD.front, back: 'Mitochondria' }],
  ['a blank back', { front: 'Osmosis', back: '  ' }],
  ['a front of 201 characters', { front: 'f'.repeat(201), back: 'Water' }],
  ['a back of 401 characters', { front: 'Osmosis', back: 'b'.repeat(401) }],
  ['a lone surrogate', { front: 'Osmosis', back: '\ud83d' }],
])('drops %s and keeps the valid card', async (_name, droppedCard) => {
  const { services, generate } = await createFixture();
  generate.mockResolvedValue(JSON.stringify({ items: [CARD, droppedCard] }));

  expect((await generateCards(services, NOTES, 10, OPTIONS)).items).toEqual([CARD]);
});

test('returns at most the requested number of cards', async () => {
  const { services, generate } = await createFixture();
  const items = Array.from({ length: 30 }, (_, index) => ({ front: `Front ${index}`, back: 'Back' }));
  generate.mockResolvedValue(JSON.stringify({ items }));

  expect((await generateCards(services, NOTES, 20, OPTIONS)).items).toHaveLength(20);
});

test('marks the result as partial when one chunk is refused', async () => {
  const { services, generate } = await createFixture();
  generate.mockRejectedValueOnce(new Error('Unsafe content'));

  expect(await generateCards(services, TWO_CHUNK_NOTES, 10, OPTIONS)).toEqual({ items: FAKE_CARDS, isPartial: true });
});

test('reports progress after each chunk', async () => {
  const { services } = await createFixture();
  const onProgress = jest.fn();

  await generateCards(services, TWO_CHUNK_NOTES, 10, { ...OPTIONS, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('requires the app’s language and passes the notes as input', async () => {
  const { services, generate } = await createFixture();
  setAppearance(services, { language: 'tr' });

  await generateCards(services, NOTES, 10, OPTIONS);

  expect(generate.mock.calls[0][0]).toEqual({ instructions: expect.stringContaining('in Turkish'), input: NOTES });
});
