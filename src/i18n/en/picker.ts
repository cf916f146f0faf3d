export const picker = {
  label: 'Subject and topic',
  placeholder: 'Choose a subject',
  search: 'Search or add a subject',
  searchTopic: 'Search or add a topic',
  recent: 'Recent',
  subjects: 'Subjects',
  allSubjects: 'All subjects',
  noTopic: 'No particular topic',
  topicCount: { one: '%{count} topic', other: '%{count} topics' },
  createSubject: 'Add subject “%{name}”',
  createTopic: 'Add topic “%{name}”',
  firstSubjectHint: 'Type the name of your first subject, such as Mathematics.',
};
