import { listThreadItems } from '@/lib/messages/thread-items';

import { buildMessage, TEST_LINK } from '../../support/message-builders';
import { TEST_DATE } from '../../support/test-time';

const senderId = 'student-1';

test('a day starts at local midnight', () => {
  const messages = ['21:01', '21:00', '20:59'].map((time) => buildMessage(time, { sentAt: `2027-01-07T${time}:00Z` }));

  expect(listThreadItems(messages, [], senderId, TEST_DATE)).toMatchObject([
    { date: '2027-01-08', isFirstOfDay: false },
    { date: '2027-01-08', isFirstOfDay: true },
    { date: '2027-01-07', isFirstOfDay: true },
  ]);
});

test('a read mark covers the earlier own messages', () => {
  const messages = [
    buildMessage('3', { senderId }),
    buildMessage('2', { senderId, readAt: '2027-01-08T08:00:00.000Z' }),
    buildMessage('1', { senderId }),
  ];

  expect(listThreadItems(messages, [], senderId, TEST_DATE).map(({ status }) => status)).toEqual([
    'sent',
    'read',
    'read',
  ]);
});

test('an unsent message that the server already holds is listed once', () => {
  const unsentMessage = { id: 'hello', body: 'hello', linkId: TEST_LINK.id, hasFailed: true };

  const items = listThreadItems([buildMessage('hello', { senderId })], [unsentMessage], senderId, TEST_DATE);

  expect(items).toMatchObject([{ status: 'sent' }]);
});
