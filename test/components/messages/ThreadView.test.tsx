import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { COACH_QUERY_KEY } from '@/services/links/link-queries';
import { queueDraft, saveDraft } from '@/services/messages/local-messages';

import { ApiFailure } from '../../support/fake-api';
import { buildMessage, TEST_LINK } from '../../support/message-builders';
import { pressButton } from '../../support/press-button';
import { TEST_ACCOUNT_ID } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import { createTestServices, restartServices } from '../../support/test-services';

const THREAD_URL = '/messages/link-1';

function createThreadApi() {
  const messages = [buildMessage('How was the exam?')];
  const listPage = jest.fn(() => ({ messages: [...messages], nextCursor: null }));
  const markRead = jest.fn();
  const storeMessage = jest.fn(({ id, body }) => {
    messages.unshift(buildMessage(body, { id, senderId: TEST_ACCOUNT_ID }));
    return messages[0];
  });
  const api = {
    'GET /links': { links: [TEST_LINK] },
    'GET /links/link-1/messages': listPage,
    'POST /links/link-1/messages': storeMessage,
    'PUT /links/link-1/read-mark': markRead,
  };
  return { api, messages, listPage, markRead, storeMessage };
}

async function typeMessage(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
}

test('a new message appears within 5 s and is marked read', async () => {
  const { api, messages, markRead } = createThreadApi();
  const { advanceTime } = await renderApp(THREAD_URL, { api });
  await screen.findByText('How was the exam?');

  messages.unshift(buildMessage('Call me'));
  await advanceTime(4000);

  expect(screen.getByText('Call me')).toBeOnTheScreen();
  expect(markRead).toHaveBeenLastCalledWith({ lastMessageId: 'Call me' });
});

test('a thread below another screen is not polled', async () => {
  const { api, listPage } = createThreadApi();
  const { advanceTime } = await renderApp(THREAD_URL, { api });
  await act(async () => router.push('/notifications'));
  listPage.mockClear();

  await advanceTime(5000);

  expect(listPage).not.toHaveBeenCalled();
});

test("a thread's pushes are muted only while it is on screen", async () => {
  const { services } = await renderApp(THREAD_URL, createThreadApi());
  const { state } = services.adapters.notifier;
  expect(state.getState().mutedUrl).toBe(THREAD_URL);

  await act(async () => router.push('/notifications'));

  expect(state.getState().mutedUrl).toBeNull();
});

test('a failed send is retried with the same id and shown once', async () => {
  const { api, storeMessage } = createThreadApi();
  storeMessage.mockReturnValueOnce(new ApiFailure(503, 'service_unavailable'));
  await renderApp(THREAD_URL, { api });
  await typeMessage(' It went well\n');
  await pressButton('Send');

  await pressButton('Send again');

  expect(await screen.findByLabelText('You · It went well · 10:00 · Sent')).toBeOnTheScreen();
  expect(screen.getAllByText('It went well').length).toBe(1);
  expect(storeMessage.mock.calls[1]).toEqual(storeMessage.mock.calls[0]);
});

test('a restart keeps the draft and resumes an interrupted send', async () => {
  const services = await createTestServices();
  saveDraft(services.store, TEST_LINK.id, 'First');
  queueDraft(services.store, TEST_LINK.id);
  saveDraft(services.store, TEST_LINK.id, 'Second');

  await renderApp(THREAD_URL, { services: await restartServices(services, createThreadApi().api) });

  expect(await screen.findByLabelText('You · First · 10:00 · Sent')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Second');
});

test('a message over the limit cannot be sent', async () => {
  await renderApp(THREAD_URL, createThreadApi());

  await typeMessage('a'.repeat(1001));

  expect(screen.getByText('Use at most 1,000 characters. You have 1,001.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('reaching the top loads the older page', async () => {
  const { api, messages, listPage } = createThreadApi();
  listPage.mockReturnValueOnce({ messages, nextCursor: messages[0].id });
  listPage.mockReturnValueOnce({ messages: [buildMessage('Welcome')], nextCursor: null });
  await renderApp(THREAD_URL, { api });

  fireEvent(await screen.findByText('How was the exam?'), 'endReached');

  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  expect(screen.getByText('How was the exam?')).toBeOnTheScreen();
});

test("an unlink by the other side closes the thread and drops the coach's cached data", async () => {
  const { api, listPage } = createThreadApi();
  const { services, advanceTime } = await renderApp(THREAD_URL, { api, profile: { role: 'coach' } });
  services.queryClient.setQueryData(COACH_QUERY_KEY, 'student figures');

  listPage.mockReturnValue(new ApiFailure(404, 'not_found'));
  await advanceTime(4000);

  expect(screen.getByText('This conversation is closed')).toBeOnTheScreen();
  expect(services.queryClient.getQueryData(COACH_QUERY_KEY)).toBeUndefined();
});
