import type { ReactElement } from 'react';

import { ThemedStack } from '@/components/shell/ThemedStack';
import { useNotificationTaps } from '@/hooks/notifications/useNotificationTaps';

export const unstable_settings = { anchor: '(tabs)' };

export default function CoachStackLayout(): ReactElement {
  useNotificationTaps();
  return <ThemedStack />;
}
