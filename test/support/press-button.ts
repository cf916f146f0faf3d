import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button `name`, presses it, and lets the promises that the press started settle. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
