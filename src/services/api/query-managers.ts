import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds connectivity and foreground state to React Query, whose managers the rest of the app observes. */
export function connectQueryManagers(): void {
  // The reachability probe would contact a third party; a failed API request tells the same.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );

  focusManager.setEventListener((setFocused) => {
    setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (status) => setFocused(status !== 'background'));
    return () => subscription.remove();
  });
}
