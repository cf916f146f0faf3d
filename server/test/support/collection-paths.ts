/** Each collection that has REST routes, with its path. */
export const COLLECTION_PATHS = [
  ['goalRevisions', '/goal-revisions'],
  ['subjects', '/subjects'],
  ['topics', '/topics'],
  ['focusSessions', '/focus-sessions'],
  ['questionEntries', '/question-entries'],
  ['mockExams', '/mock-exams'],
  ['tasks', '/tasks'],
  ['taskCompletions', '/task-completions'],
  ['notifications', '/notifications'],
  ['decks', '/decks'],
  ['cards', '/cards'],
  ['quizAttempts', '/quiz-attempts'],
] as const;
