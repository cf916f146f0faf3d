// First, because @bacons/apple-targets reads the `expo` global while it loads.
import 'expo';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createNativeAdapters } from '@/native-adapters';
import { registerApp } from '@/register-app';

import { startPreview } from './preview/start-preview';

/** By default the API runs on the computer that serves the bundle. */
function getApiUrl(metroHost: string): string {
  const { hostname } = new URL(`http://${metroHost}`);
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 4000}`;
}

if (Platform.OS === 'web') startPreview(getApiUrl(window.location.host));
else registerApp(createNativeAdapters(), getApiUrl(Constants.expoConfig?.hostUri ?? 'localhost'));
