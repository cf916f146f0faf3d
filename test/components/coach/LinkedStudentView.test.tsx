import { act, fireEvent, screen } from '@testing-library/react-native';

import { deriveId } from '@/lib/ids';
import { COACH_QUERY_KEY } from '@/services/links/link-queries';

import {
  buildCoachOptions,
  buildCoachTask,
  buildOverview,
  buildStudentDetail,
  LINKED_STUDENT_ID,
  LINKED_STUDENT_PATH,
} from '../../support/coach-builders';
import { ApiFailure } from '../../support/fake-api';
import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';

const DETAIL_ROUTE = `GET ${LINKED_STUDENT_PATH}`;

function renderDetail(api = {}) {
  return renderApp(`/coach/student/${LINKED_STUDENT_ID}`, buildCoachOptions(api));
}

test("shows the student's stats and last sync", async () => {
  await renderDetail();

  expect(await screen.findByLabelText('Net: 13.75')).toBeOnTheScreen();
  expect(screen.getByText(/^Last sync: Today, 0?9:00/)).toBeOnTheScreen();
});

test('shares the weekly report', async () => {
  const { services } = await renderDetail();
  await screen.findByLabelText('Net: 13.75');

  await pressButton('Report');
  await pressButton('Share report');

  expect(services.adapters.sharing.state.getState().lastText).toContain('Study time: 50 min');
});

test("another coach's task is read-only", async () => {
  const task = buildCoachTask({ createdBy: deriveId('other-coach'), coachName: 'Selin Ak' });
  await renderDetail({ [`${DETAIL_ROUTE}/tasks`]: { tasks: [task] } });

  fireEvent.press(await screen.findByRole('radio', { name: 'Tasks' }));
  fireEvent.press(await screen.findByText(task.title));

  expect(await screen.findByText(/^Assigned by Selin Ak\. You can change only/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});

test('drops the cached data of a student who unlinks while the screen is open', async () => {
  const getDetail = jest.fn().mockReturnValue(buildStudentDetail());
  const getTasks = jest.fn().mockReturnValue({ tasks: [buildCoachTask()] });
  const getLinks = jest.fn().mockReturnValue({ links: [{ id: buildOverview().linkId, unreadCount: 0 }] });
  const { services, advanceTime } = await renderDetail({
    [DETAIL_ROUTE]: getDetail,
    [`${DETAIL_ROUTE}/tasks`]: getTasks,
    'GET /links': getLinks,
  });
  await screen.findByLabelText('Net: 13.75');
  getDetail.mockReturnValue(new ApiFailure(404, 'not_found'));
  getTasks.mockReturnValue(new ApiFailure(404, 'not_found'));
  getLinks.mockReturnValue({ links: [] });

  await act(() => services.queryClient.invalidateQueries({ queryKey: COACH_QUERY_KEY }));
  await advanceTime(100);

  expect(await screen.findByText('This student is no longer linked')).toBeOnTheScreen();
  expect(JSON.stringify(services.queryClient.getQueriesData({ queryKey: COACH_QUERY_KEY }))).not.toContain('Elif');
});
