export const history = {
  title: 'Study history',
  add: 'Add study time',
  edit: 'Edit session',
  sessionCount: { one: '%{count} session', other: '%{count} sessions' },
  seconds: '%{count} s',
  noQuestions: 'No questions',
  manual: 'Added later',
  abandoned: 'Left paused',
  deleted: 'Session deleted',
  deletedWithQuestions: {
    one: 'Session and its question deleted',
    other: 'Session and its %{count} questions deleted',
  },
  empty: {
    title: 'No sessions yet',
    message: 'Every block you finish shows up here. Studied without your phone? Add that time too.',
  },
  form: {
    endTime: 'Finished at',
    addQuestions: 'Add questions',
    note: 'Note (only you see it)',
    notePlaceholder: 'What did you work on?',
    futureEnd: 'That time hasn’t come yet.',
    dayFull: 'This would take that day past 24 hours of study.',
  },
};
