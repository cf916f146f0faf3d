import { getReorderPatches } from '@/lib/subjects/ordering';

const ITEMS = [
  { id: 'a', order: 0 },
  { id: 'b', order: 4 },
  { id: 'c', order: 5 },
  { id: 'd', order: 9 },
];

test('a move patches only the items between the two positions', () => {
  expect(getReorderPatches(ITEMS, 'c', 1)).toEqual([
    { id: 'c', order: 4 },
    { id: 'b', order: 5 },
  ]);
});

test('a move separates items to which two devices gave the same order', () => {
  const tiedItems = [
    { id: 'a', order: 0 },
    { id: 'b', order: 0 },
    { id: 'c', order: 1 },
  ];

  expect(getReorderPatches(tiedItems, 'a', 1)).toEqual([
    { id: 'a', order: 1 },
    { id: 'c', order: 2 },
  ]);
});

test.each([
  ['to its own position', 'b', 1],
  ['before the first position', 'a', -1],
  ['past the last position', 'd', 4],
  ['after it was deleted', 'unknown', 0],
])('moving an item %s patches nothing', (_description, id, targetIndex) => {
  expect(getReorderPatches(ITEMS, id, targetIndex)).toEqual([]);
});
