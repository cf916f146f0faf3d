import type { tasks as english } from '../en/tasks';
import type { Translation } from '../string-types';

export const tasks: Translation<typeof english> = {};
