import { act, fireEvent, screen } from '@testing-library/react-native';

import { startFocusBlock } from '@/services/timer/timer-actions';
import { selectActivePhase } from '@/services/timer/timer-selectors';
import { THEMES } from '@/theme/themes';

import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';
import { getInstantMs } from '../../support/test-time';
import { advanceMinutes, getIsoTimestamp, getStoredSessions, startTestBlock } from '../../support/timer-fixtures';

/** Opens the app `minutes` after a 25-minute block started at 10:00. */
async function renderSheet(minutes: number, profile = {}, url = '/student/focus') {
  const services = await startTestBlock('10:00', profile);
  advanceMinutes(services, minutes);
  return renderApp(url, { services });
}

test('adds the minutes studied past the alert, and then offers the break', async () => {
  const { services } = await renderSheet(32);

  await pressButton('Add 7 min');
  await pressButton('Save and start break');

  expect(getStoredSessions(services)).toMatchObject([{ workSeconds: 1920, endedAt: getIsoTimestamp('10:32') }]);
});

test('Undo removes the added minutes', async () => {
  const { services } = await renderSheet(32);
  await pressButton('Add 7 min');

  await pressButton('Undo');

  expect(getStoredSessions(services)).toMatchObject([{ workSeconds: 1500, endedAt: getIsoTimestamp('10:25') }]);
});

test('offers no overtime during an automatic break', async () => {
  await renderSheet(28, { autoStartBreak: true });

  await screen.findByText('25 minutes done!');

  expect(screen.queryAllByText('Add 3 min').length).toBe(0);
});

test('starts the next block when the length of the break has already passed', async () => {
  const { services } = await renderSheet(30);

  await pressButton('Save and start next block');

  expect(selectActivePhase(services.store.getState())).toMatchObject({ endsAtMs: getInstantMs('10:55') });
});

test('"No questions this time" never starts a block', async () => {
  const { services } = await renderSheet(30);

  await pressButton('No questions this time');

  expect(selectActivePhase(services.store.getState())).toBeNull();
});

test('saves a note with the session', async () => {
  const { services } = await renderSheet(25);

  await pressButton('Add note');
  fireEvent.changeText(await screen.findByPlaceholderText('What did you work on?'), ' Chain rule ');
  await pressButton('Just save');

  expect(getStoredSessions(services)).toMatchObject([{ note: 'Chain rule', workSeconds: 1500 }]);
});

describe('when an auto-started block ends while the sheet has unsaved input', () => {
  async function renderEditedSheet() {
    const { services } = await renderSheet(25, { autoStartBreak: true, autoStartWork: true });
    await pressButton('Add note');
    fireEvent.changeText(await screen.findByPlaceholderText('What did you work on?'), 'Chain rule');
    await act(async () => advanceMinutes(services, 5));
    await act(async () => advanceMinutes(services, 25));
    return services;
  }

  test('saves the input to the earlier session', async () => {
    const services = await renderEditedSheet();

    await pressButton('Save');

    expect(getStoredSessions(services)).toMatchObject([
      { endedAt: getIsoTimestamp('10:25'), note: 'Chain rule' },
      { endedAt: getIsoTimestamp('10:55'), note: '' },
    ]);
  });

  test("opens the later block's sheet after the save", async () => {
    await renderEditedSheet();

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'No questions this time' })).toBeOnTheScreen();
  });
});

test('shows the daily total from the second session on', async () => {
  const services = await startTestBlock();
  advanceMinutes(services, 25);
  startFocusBlock(services);
  advanceMinutes(services, 25);

  await renderApp('/student/focus', { services });

  expect(await screen.findByText('50 min so far today')).toBeOnTheScreen();
});

test('is dark in desk mode', async () => {
  await renderSheet(25, {}, '/student/desk');

  expect(await screen.findByText('25 minutes done!')).toHaveStyle({ color: THEMES.neon.colors.text });
});
