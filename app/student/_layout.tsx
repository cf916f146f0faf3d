import type { ReactElement } from 'react';

import { ThemedStack } from '@/components/shell/ThemedStack';

export const unstable_settings = { anchor: '(tabs)' };

export default function StudentStackLayout(): ReactElement {
  return <ThemedStack />;
}
