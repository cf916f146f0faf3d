import type { timer as english } from '../en/timer';
import type { Translation } from '../string-types';

export const timer: Translation<typeof english> = {};
