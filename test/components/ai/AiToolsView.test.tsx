import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { createFakeAdapters } from '../../support/fake-adapters';
import { FAKE_NOTE_TEXT } from '../../support/fake-model';
import { pressButton } from '../../support/press-button';
import { buildGoalDays, buildRecord } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import { DAY_MS, TEST_DATE } from '../../support/test-time';

test('shows the tools when the model has become available on return to the foreground', async () => {
  const adapters = createFakeAdapters();
  const isAvailable = jest.spyOn(adapters.model, 'isAvailable').mockReturnValue(false);
  await renderApp('/student/ai', { adapters });
  await screen.findByText('AI isn’t available on this phone');

  isAvailable.mockReturnValue(true);
  await act(async () => focusManager.onFocus());

  expect(screen.getByText('Turn your notes into a deck')).toBeOnTheScreen();
});

test('names the Apple Intelligence setting as a cause on iOS only', async () => {
  const adapters = createFakeAdapters();
  jest.spyOn(adapters.model, 'isAvailable').mockReturnValue(false);

  await renderApp('/student/ai', { adapters });

  expect(await screen.findByText('The phone isn’t supported')).toBeOnTheScreen();
  expect(screen.queryAllByText('Apple Intelligence is switched off').length).toBe({ ios: 1, android: 0 }[Platform.OS]);
});

test('announces a generated tip to screen readers', async () => {
  await renderApp('/student/ai', { records: buildGoalDays([TEST_DATE]) });

  await pressButton('Get today’s tip');
  await screen.findByText(FAKE_NOTE_TEXT);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(FAKE_NOTE_TEXT);
});

test('gives one tip a day', async () => {
  const { advanceTime } = await renderApp('/student/ai', { records: buildGoalDays([TEST_DATE]) });

  await pressButton('Get today’s tip');
  await screen.findByText(FAKE_NOTE_TEXT);
  expect(screen.queryAllByRole('button', { name: 'Get today’s tip' })).toHaveLength(0);
  await advanceTime(DAY_MS);

  expect(screen.getByRole('button', { name: 'Get today’s tip' })).toBeOnTheScreen();
});

test('builds the tip from the last 7 days', async () => {
  const { services } = await renderApp('/student/ai', {
    records: buildGoalDays(['2027-01-01', '2027-01-02', TEST_DATE]),
  });
  const generate = jest.spyOn(services.adapters.model, 'generate');

  await pressButton('Get today’s tip');
  await screen.findByText(FAKE_NOTE_TEXT);

  expect(JSON.parse(generate.mock.calls[0][0].input)).toMatchObject({ dayCount: 7, minutes: 100, questions: 40 });
});

test('offers to update the summary in Stats after the week’s totals change', async () => {
  const { services } = await renderApp('/student/stats', { records: buildGoalDays([TEST_DATE]) });
  await pressButton('Write my summary');
  await screen.findByText(FAKE_NOTE_TEXT);

  await act(async () => services.records.createRecord('questionEntries', buildRecord('questionEntries')));

  expect(screen.getByRole('button', { name: 'Update summary' })).toBeOnTheScreen();
});
