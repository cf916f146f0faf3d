import type { messages as english } from '../en/messages';
import type { Translation } from '../string-types';

export const messages: Translation<typeof english> = {};
