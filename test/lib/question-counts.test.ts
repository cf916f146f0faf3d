import { applyOutcome, getAccuracy, getNet } from '@/lib/question-counts';

test.each([
  { solved: 3, correct: 2, expected: 67 },
  { solved: 200, correct: 57, expected: 29 },
  { solved: 0, correct: 0, expected: null },
])('getAccuracy returns $expected for $correct of $solved', ({ solved, correct, expected }) => {
  expect(getAccuracy({ solved, correct })).toBe(expected);
});

test.each([
  { examTrack: 'YKS', counts: { solved: 40, correct: 30, blankCount: 2 }, expected: 28 },
  { examTrack: 'YKS', counts: { solved: 4, correct: 0, blankCount: 0 }, expected: -1 },
  { examTrack: 'LGS', counts: { solved: 20, correct: 17, blankCount: 0 }, expected: 16 },
  { examTrack: 'School', counts: { solved: 20, correct: 17, blankCount: 0 }, expected: null },
])('getNet returns $expected for $examTrack', ({ examTrack, counts, expected }) => {
  expect(getNet(counts, examTrack)).toBe(expected);
});

describe('applyOutcome', () => {
  test.each([
    ['correct', { solved: 3, correct: 3, blankCount: 0 }],
    ['wrong', { solved: 3, correct: 2, blankCount: 0 }],
    ['blank', { solved: 3, correct: 2, blankCount: 1 }],
  ])('adds a %s answer', (outcome, expected) => {
    expect(applyOutcome({ solved: 2, correct: 2, blankCount: 0 }, outcome, 1)).toEqual(expected);
  });

  test('does not remove an outcome whose count is 0', () => {
    const counts = { solved: 2, correct: 2, blankCount: 0 };

    expect(applyOutcome(counts, 'wrong', -1)).toEqual(counts);
  });
});
