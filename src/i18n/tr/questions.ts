import type { questions as english } from '../en/questions';
import type { Translation } from '../string-types';

export const questions: Translation<typeof english> = {};
