import type { widgets as english } from '../en/widgets';
import type { Translation } from '../string-types';

export const widgets: Translation<typeof english> = {};
