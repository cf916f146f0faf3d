export const MAX_NOTES_LENGTH = 4000;

/** The model's context of 4,096 tokens holds the instructions, the schema, the chunk and the output together. */
const TARGET_CHUNK_LENGTH = 1500;
const MAX_ITEMS_PER_CHUNK = 7;
const MIN_CHUNK_LENGTH = 100;

/** Over half the line length of the longest card, so that a split does not separate a front from its back. */
const MAX_SPLIT_OFFSET = 305;

/** A line break, the end of a sentence and a space, in order of preference. */
const BOUNDARY_PATTERNS = [/\n/g, /[.!?]\s/g, /\s/g];
const LOW_SURROGATE = /[\udc00-\udfff]/;

/** The input of one model call, and the number of cards or questions to ask for. */
export type NoteChunk = { text: string; itemCount: number };

function findSplitIndex(notes: string, targetIndex: number, maxOffset: number): number {
  const getOffset = (index: number): number => Math.abs(index - targetIndex);
  for (const pattern of BOUNDARY_PATTERNS) {
    const [nearestIndex] = [...notes.matchAll(pattern)]
      .map((match) => match.index + match[0].length)
      .filter((index) => getOffset(index) < maxOffset)
      .sort((left, right) => getOffset(left) - getOffset(right));
    if (nearestIndex !== undefined) return nearestIndex;
  }
  return LOW_SURROGATE.test(notes.charAt(targetIndex)) ? targetIndex - 1 : targetIndex;
}

/** Splits `notes` into chunks of about equal length, whose `itemCount`s add up to at most `totalItemCount`. */
export function splitNotes(notes: string, totalItemCount: number): NoteChunk[] {
  const chunkCount = Math.max(
    Math.ceil(notes.length / TARGET_CHUNK_LENGTH),
    Math.min(Math.ceil(totalItemCount / MAX_ITEMS_PER_CHUNK), Math.floor(notes.length / MIN_CHUNK_LENGTH)),
  );
  const chunkLength = Math.floor(notes.length / chunkCount);
  const maxOffset = Math.min(MAX_SPLIT_OFFSET, chunkLength / 2);
  const startIndexes = Array.from({ length: chunkCount }, (_, chunkIndex) =>
    chunkIndex === 0 ? 0 : findSplitIndex(notes, chunkIndex * chunkLength, maxOffset),
  );
  return startIndexes
    .map((startIndex, chunkIndex) => ({
      text: notes.slice(startIndex, startIndexes[chunkIndex + 1]).trim(),
      itemCount: Math.min(MAX_ITEMS_PER_CHUNK, Math.ceil((totalItemCount - chunkIndex) / chunkCount)),
    }))
    .filter(({ text }) => text !== '');
}
