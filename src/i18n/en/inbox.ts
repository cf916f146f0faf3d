export const inbox = {
  title: 'Notifications',
  unreadLabel: '%{label}, %{count} unread',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  reminder: {
    title: 'Time to study',
    body: 'One focus block gets you closer to today’s goal.',
    dismiss: 'Not now',
  },
  taskAssigned: 'New task from %{name}',
  message: { title: 'New message', body: '%{name} wrote to you.' },
  coachLinked: { title: '%{name} is now your coach', body: 'Not someone you know? You can remove them.' },
  empty: {
    title: 'You’re all caught up',
    student: 'Reminders, new tasks and messages from your coach show up here.',
    coach: 'New messages from your students show up here.',
    setReminder: 'Set a daily reminder',
  },
  permission: 'Turn on notifications to hear about new messages and tasks right away.',
};
