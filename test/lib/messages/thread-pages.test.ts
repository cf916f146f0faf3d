import { appendOlderPage, mergeNewestPage } from '@/lib/messages/thread-pages';

import { buildMessage } from '../../support/message-builders';

function buildPage(ids: string[], nextCursor: string | null) {
  return { messages: ids.map((id) => buildMessage(id)), nextCursor };
}

const THREAD = buildPage(['4', '3', '2'], '2');

test('a newest page that overlaps keeps the older messages and their cursor', () => {
  expect(mergeNewestPage(THREAD, buildPage(['5', '4'], '4'))).toEqual(buildPage(['5', '4', '3', '2'], '2'));
});

test('a newest page beyond a gap replaces the thread', () => {
  expect(mergeNewestPage(THREAD, buildPage(['9', '8'], '8'))).toEqual(buildPage(['9', '8'], '8'));
});

test('an older page extends the thread', () => {
  expect(appendOlderPage(THREAD, '2', buildPage(['1'], null))).toEqual(buildPage(['4', '3', '2', '1'], null));
});

test('an older page for a stale cursor is ignored', () => {
  expect(appendOlderPage(THREAD, '3', buildPage(['2'], '2'))).toBe(THREAD);
});
