import type { ai as english } from '../en/ai';
import type { Translation } from '../string-types';

export const ai: Translation<typeof english> = {};
