import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCoachOptions, buildDashboard, buildOverview } from '../../support/coach-builders';
import { ApiFailure } from '../../support/fake-api';
import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';

const dashboard = buildDashboard([buildOverview(), buildOverview({ displayName: 'İpek Şahin', overdueTaskCount: 3 })]);

function renderDashboard(api = {}) {
  return renderApp('/coach/students', buildCoachOptions({ 'GET /coach/dashboard': dashboard, ...api }));
}

test("shows each student's attention reasons, week and streak", async () => {
  await renderDashboard();

  expect(await screen.findByText('1 student needs attention')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('İpek Şahin, 3 overdue tasks, This week: 5 h, 50 questions, 2-day streak'),
  ).toBeOnTheScreen();
});

test('search ignores case and diacritics', async () => {
  await renderDashboard();

  await pressButton('Search students');
  fireEvent.changeText(screen.getByPlaceholderText('Search students'), 'SAHIN');

  expect(await screen.findByText('İpek Şahin')).toBeOnTheScreen();
  expect(screen.queryByText('Elif Yılmaz')).not.toBeOnTheScreen();
});

test('renders only part of a list of 200 students', async () => {
  const students = Array.from({ length: 200 }, (_, index) => buildOverview({ displayName: `Student ${index}` }));

  await renderDashboard({ 'GET /coach/dashboard': buildDashboard(students) });

  expect((await screen.findAllByText(/^Student \d/)).length).toBeLessThan(50);
});

test('explains linking to a coach without students', async () => {
  await renderDashboard({ 'GET /coach/dashboard': buildDashboard([]) });

  expect(await screen.findByText('Add your first student')).toBeOnTheScreen();
});

test('a retry recovers from a server error', async () => {
  const getResponse = jest.fn().mockReturnValue(new ApiFailure(500, 'internal_error'));
  await renderDashboard({ 'GET /coach/dashboard': getResponse });
  await screen.findByText('That didn’t work');
  getResponse.mockReturnValue(dashboard);

  await pressButton('Try again');

  expect(await screen.findByText('Elif Yılmaz')).toBeOnTheScreen();
});

test.each([
  ['invalid_invite_code', 'Code invalid or expired.'],
  ['already_linked', 'This student is already on your list.'],
  ['too_many_coaches', /already has 3 coaches/],
  ['too_many_students', /You have 200 students/],
])('explains the refusal %s', async (errorCode, expectedMessage) => {
  await renderDashboard({ 'POST /links': new ApiFailure(409, errorCode) });

  await pressButton('Add student');
  fireEvent.changeText(await screen.findByLabelText('Invite code'), 'k7m 4px');
  await pressButton('Add');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the Messages tab counts unread messages', async () => {
  const { id, linkId, displayName, linkedAt } = buildOverview();
  const link = { id: linkId, partnerId: id, partnerName: displayName, createdAt: linkedAt, lastMessage: null };

  await renderDashboard({ 'GET /links': { links: [{ ...link, unreadCount: 2 }] } });

  expect(await screen.findByRole('tab', { name: 'Messages, 2' })).toBeOnTheScreen();
});

test('a tapped push opens its thread', async () => {
  const { services, getPathname } = await renderDashboard();
  const threadPath = `/messages/${buildOverview().linkId}`;
  await screen.findByText('Elif Yılmaz');

  await act(async () => services.adapters.notifier.simulateTap(threadPath));

  await waitFor(() => expect(getPathname()).toBe(threadPath));
});

test("a student cannot open the coach's screens", async () => {
  const { getPathname } = await renderApp('/coach/students');

  await waitFor(() => expect(getPathname()).toBe('/student/today'));
});
