import type { mockExams as english } from '../en/mock-exams';
import type { Translation } from '../string-types';

export const mockExams: Translation<typeof english> = {};
