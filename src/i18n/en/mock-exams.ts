export const mockExams = {};
