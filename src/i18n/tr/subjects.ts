import type { subjects as english } from '../en/subjects';
import type { Translation } from '../string-types';

export const subjects: Translation<typeof english> = {};
