import type { links as english } from '../en/links';
import type { Translation } from '../string-types';

export const links: Translation<typeof english> = {};
