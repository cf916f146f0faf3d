import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';

import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';

async function submitTooLongName() {
  await renderApp('/settings');
  await pressButton(/^Edit name/);
  fireEvent.changeText(screen.getByLabelText('Your name'), 'a'.repeat(41));
  await pressButton('Save');
}

test('takes the focus when its form is submitted with an invalid value', async () => {
  const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();

  await submitTooLongName();

  expect(focus).toHaveBeenCalled();
});

test('announces its error to screen readers', async () => {
  await submitTooLongName();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringContaining('40 characters'));
});
