import { fireEvent, screen } from '@testing-library/react-native';

import { mockBackButton } from '../../support/back-button';
import { buildCoachOptions, LINKED_STUDENT_ID } from '../../support/coach-builders';
import { TEST_LINK } from '../../support/message-builders';
import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';

const links = [
  { ...TEST_LINK, partnerId: LINKED_STUDENT_ID, partnerName: 'Elif Yılmaz' },
  { ...TEST_LINK, id: 'link-2', partnerName: 'Can Demir' },
];

function renderThreads() {
  const api = { 'GET /links': { links }, 'GET /links/link-1/messages': { messages: [], nextCursor: null } };
  return renderApp('/coach/messages', buildCoachOptions(api));
}

async function searchThreads(query: string) {
  await pressButton('Search students');
  fireEvent.changeText(screen.getByPlaceholderText('Search students'), query);
}

test("a coach finds a thread by the student's name", async () => {
  await renderThreads();

  await searchThreads('YILMAZ');

  expect(await screen.findByText('Elif Yılmaz')).toBeOnTheScreen();
  expect(screen.queryAllByText('Can Demir')).toHaveLength(0);
});

test("Android's back button closes the search", async () => {
  const pressBack = mockBackButton();
  await renderThreads();
  await searchThreads('Elif');

  await pressBack();

  expect(await screen.findByText('Can Demir')).toBeOnTheScreen();
});

test("a coach opens the student's progress from the thread", async () => {
  const { getPathname } = await renderThreads();
  await pressButton(/^Elif Yılmaz/);

  await pressButton('See their progress');

  expect(getPathname()).toBe(`/coach/student/${LINKED_STUDENT_ID}`);
});
