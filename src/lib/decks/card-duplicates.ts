import { foldText } from '@/lib/text-search';

import type { CardText } from './card-schedule';

/** Returns a key that is equal for two cards whose fronts and backs differ only in case, diacritics or spacing. */
export function getCardKey({ front, back }: CardText): string {
  return `${foldText(front)}\n${foldText(back)}`;
}
