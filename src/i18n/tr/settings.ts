import type { settings as english } from '../en/settings';
import type { Translation } from '../string-types';

export const settings: Translation<typeof english> = {};
