export const setup = {
  progress: 'Step %{step} of %{total}',
  identity: {
    title: 'Hi, I’m Tane!',
    message: 'What should I call you?',
    roleQuestion: 'How will you use Tane?',
    signedInAs: 'Signed in as %{email}',
    finishAsCoach: 'Start coaching',
  },
  exam: { title: 'What are you preparing for?', message: 'You can change it any time.' },
  goal: {
    title: 'Pick a daily goal',
    message: 'Reach it every day and your streak grows.',
    weeklyTotal: 'In a week, that adds up to',
  },
  subjects: {
    title: 'Want a head start?',
    message: 'Here’s a ready-made list. You can edit all of it later.',
    finishWithList: 'Add these and start',
    finishWithoutList: 'I’ll add my own subjects',
  },
  name: 'Your name',
  roles: {
    student: { name: 'Student', description: 'Run the timer, log questions and keep a streak' },
    coach: { name: 'Coach', description: 'Follow students, assign tasks and message them' },
  },
  examTrack: 'Exam',
  trackDescriptions: {
    YKS: 'University entrance',
    LGS: 'High school entrance',
    School: 'Classes and exams',
    General: 'A daily study routine',
  },
  examField: 'Field',
  examDate: 'Exam date',
  examDatePlaceholder: 'Add a date for a countdown',
  goalPresets: { label: 'Suggested goals', light: 'Light', steady: 'Steady', intense: 'Intense' },
  perDay: 'a day',
};
