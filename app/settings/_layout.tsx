import type { ReactElement } from 'react';

import { ThemedStack } from '@/components/shell/ThemedStack';

export default function SettingsStackLayout(): ReactElement {
  return <ThemedStack />;
}
