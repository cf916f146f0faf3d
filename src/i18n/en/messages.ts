export const messages = {
  noThreads: {
    title: 'No conversations yet',
    student: 'Link a coach to ask your questions here.',
    coach: 'Each student you add gets a conversation here.',
  },
  preview: { own: 'You: %{body}', draft: 'Draft: %{body}', failed: 'Not sent: %{body}', none: 'No messages yet' },
  empty: { title: 'Say hello', message: 'Your conversation will show up here.' },
  closed: {
    title: 'This conversation is closed',
    message: 'You are no longer linked, so its messages can’t be read or sent.',
  },
  composer: { label: 'Message', placeholder: 'Write a message', send: 'Send', counter: '%{length} / %{max}' },
  status: { sending: 'Sending', failed: 'Not sent', sent: 'Sent', read: 'Read' },
  you: 'You',
  openStudent: 'See their progress',
  resend: 'Send again',
  olderFailed: 'Couldn’t load older messages.',
  discard: { title: 'Delete this message?', message: 'It hasn’t been sent.' },
};
