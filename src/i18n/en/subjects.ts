export const subjects = {
  showTopics: 'Show topics: %{name}',
  hideTopics: 'Hide topics: %{name}',
  starter: {
    question: { YKS: 'Which field are you in?', School: 'Which level are you at?' },
    lists: {
      TYT: 'TYT only',
      SAY: 'Quantitative',
      EA: 'Equal Weight',
      SOZ: 'Verbal',
      DIL: 'Language',
      middleSchool: 'Middle school',
      highSchool: 'High school',
    },
    selectAll: 'Select all',
    selectNone: 'Select none',
    alreadyAdded: 'Already on your list',
    missingTopics: { one: 'On your list · %{count} topic to add', other: 'On your list · %{count} topics to add' },
    disclaimer: 'An unofficial list for the %{year} exam. You can rename, add and remove topics at any time.',
  },
  countdown: {
    YKS: { one: '%{count} day to YKS', other: '%{count} days to YKS' },
    LGS: { one: '%{count} day to LGS', other: '%{count} days to LGS' },
    unnamed: { one: '%{count} day to your exam', other: '%{count} days to your exam' },
    examDay: 'Exam day. Good luck!',
  },
};
