import type { setup as english } from '../en/setup';
import type { Translation } from '../string-types';

export const setup: Translation<typeof english> = {};
