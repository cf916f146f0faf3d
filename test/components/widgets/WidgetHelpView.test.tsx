import { act, fireEvent, screen } from '@testing-library/react-native';

import { countLiveAnswer } from '@/services/questions/live-counter';
import { startFocusBlock } from '@/services/timer/timer-actions';

import { TEST_SUBJECT } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import { createTestServices } from '../../support/test-services';
import { MINUTE_MS } from '../../support/test-time';

const records = { subjects: [TEST_SUBJECT] };

async function renderOnAndroid() {
  const services = await createTestServices({ records });
  services.adapters.widgets.state.setState({ platform: 'android' });
  return renderApp('/settings/widgets', { services });
}

test('the previews follow the current data', async () => {
  const { services } = await renderApp('/settings/widgets', { records });

  act(() => countLiveAnswer(services, { subjectId: TEST_SUBJECT.id, topicId: null }, 'correct'));

  expect(await screen.findByLabelText('Mathematics, 1 of 20 questions')).toBeOnTheScreen();
});

test('the Lock Screen preview ticks with the running block', async () => {
  const services = await createTestServices({ records });
  startFocusBlock(services);
  const { advanceTime } = await renderApp('/settings/widgets', { services });

  fireEvent.press(await screen.findByRole('radio', { name: 'Lock Screen' }));
  await advanceTime(7 * MINUTE_MS);

  expect(screen.getByLabelText('Mathematics, Focus · Block 1 of 4, 18:00')).toBeOnTheScreen();
});

test('shows Android’s steps on Android', async () => {
  await renderOnAndroid();

  expect(await screen.findByText('Tap Widgets, find Tane and drag a widget into place.')).toBeOnTheScreen();
});

test('points to the steps when the launcher cannot add a widget', async () => {
  await renderOnAndroid();

  fireEvent.press(await screen.findByRole('button', { name: 'Add to Home Screen: Question counter' }));

  expect(await screen.findByText(/Follow the steps on this page/)).toBeOnTheScreen();
});

test('tells a coach what the widgets show', async () => {
  await renderApp('/settings/widgets', { profile: { role: 'coach' } });

  expect(await screen.findByLabelText(/^Your students/)).toBeOnTheScreen();
});
