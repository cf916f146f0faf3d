import type { coach as english } from '../en/coach';
import type { Translation } from '../string-types';

export const coach: Translation<typeof english> = {};
