import 'expo';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';

import { createNativeAdapters } from '@/native-adapters';
import { registerApp } from '@/register-app';

Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
const adapters = createNativeAdapters();
registerApp(
  {
    ...adapters,
    tokenStorage: {
      readToken: () => AsyncStorage.getItem('dev/token'),
      writeToken: (token) => AsyncStorage.setItem('dev/token', token),
      deleteToken: () => AsyncStorage.removeItem('dev/token'),
    },
    notifier: { ...adapters.notifier, clearAll: () => Promise.resolve() },
  },
  'http://localhost:4900',
);
