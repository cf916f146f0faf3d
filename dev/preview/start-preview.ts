import './preview.css';

import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';

import { createNativeAdapters } from '@/native-adapters';
import { registerApp } from '@/register-app';
import { systemClock } from '@/services/device/clock';

import { mountDevPanel } from '../panel/mount-dev-panel';
import { createStandIns } from '../stand-ins/create-stand-ins';
import type { SharedFile } from '../stand-ins/recording-sharing';
import { isFrameNeeded, showPhoneFrame } from './phone-frame';
import { installPolyfills } from './polyfills';
import { API_URL_KEY, getStandInKey } from './preview-api';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';

type StateStore = { setState: (state: object) => void; subscribe: (listener: (state: object) => void) => void };

function persistState(key: string, store: StateStore): void {
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}') as object);
}

function downloadFile({ fileName, content }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

function startApp(apiUrl: string): void {
  installPolyfills();

  const standIns = createStandIns(systemClock);
  for (const [name, { state }] of Object.entries(standIns)) persistState(getStandInKey(name), state);
  // To the app, a jump of the clock is time spent in the background.
  standIns.clock.state.subscribe(() => focusManager.onFocus());
  standIns.sharing.state.subscribe(({ lastFile }, previousState) => {
    if (lastFile && lastFile !== previousState.lastFile) downloadFile(lastFile);
  });

  const adapters = { ...createNativeAdapters(), ...standIns, DateTimePicker: PreviewDateTimePicker };
  window.tane = { services: registerApp(adapters, apiUrl), standIns, openRoute: (url) => router.navigate(url) };
  mountDevPanel(window.tane);
}

export function startPreview(defaultApiUrl: string): void {
  if (isFrameNeeded()) showPhoneFrame();
  else startApp(localStorage.getItem(API_URL_KEY) ?? defaultApiUrl);
}
