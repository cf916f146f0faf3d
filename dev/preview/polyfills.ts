import { Appearance, TextInput } from 'react-native';

function getFocusedInput(): Element | null {
  // The date picker's plain HTML input has none of React Native's measuring methods.
  const input = document.querySelector('input:focus, textarea:focus');
  return input && 'measureLayout' in input ? input : null;
}

/** Adds the React Native methods that the app or its libraries call and react-native-web lacks. */
export function installPolyfills(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: getFocusedInput });
  Object.assign(Appearance, {
    setColorScheme: (colorScheme: string) =>
      document.getElementById('root')?.style.setProperty('color-scheme', colorScheme),
  });
}
