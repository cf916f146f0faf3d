import type { decks as english } from '../en/decks';
import type { Translation } from '../string-types';

export const decks: Translation<typeof english> = {};
