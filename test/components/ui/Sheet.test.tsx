import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import { mockBackButton } from '../../support/back-button';
import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';
import { MINUTE_MS } from '../../support/test-time';
import { startTestBlock } from '../../support/timer-fixtures';

async function renderEditedNameSheet(options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp('/settings', options);
  await pressButton(/^Edit name/);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Your name'), 'Elif'));
  return app;
}

test('hides the screen behind it from screen readers', async () => {
  await renderEditedNameSheet();

  expect(screen.queryAllByText('Appearance').length).toBe(0);
});

test('hides from screen readers while another sheet covers it', async () => {
  const { advanceTime } = await renderEditedNameSheet({ services: await startTestBlock() });

  await advanceTime(25 * MINUTE_MS);

  expect(screen.queryAllByLabelText('Your name').length).toBe(0);
});

test('closes only the top sheet on a back press', async () => {
  const pressBackButton = mockBackButton();
  const { advanceTime } = await renderEditedNameSheet({ services: await startTestBlock() });
  await advanceTime(25 * MINUTE_MS);

  await pressBackButton();

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Elif');
});

test('closes only its discard dialog on a back press', async () => {
  const pressBackButton = mockBackButton();
  await renderEditedNameSheet();
  await pressButton('Close');
  await screen.findByText('Discard your changes?');

  await pressBackButton();

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Elif');
});

test('does not cover a screen that a notification opens', async () => {
  const { services } = await renderEditedNameSheet();

  await act(async () => services.adapters.notifier.simulateTap('/settings/privacy'));

  expect(screen.getByText('Your data is yours')).toBeOnTheScreen();
});

test('returns with its input when its screen is focused again', async () => {
  const { services } = await renderEditedNameSheet();
  await act(async () => services.adapters.notifier.simulateTap('/settings/privacy'));

  await pressButton('Back');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Elif');
});

test('scrolls the focused field and the button below it into a viewport that the keyboard shrank', async () => {
  await renderEditedNameSheet();
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValueOnce({ measureLayout: (_content, onSuccess) => onSuccess(20, 500, 350, 56) });

  fireEvent(screen.getByText('Edit name'), 'layout', { nativeEvent: { layout: { height: 400 } } });

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 284, animated: false });
});
