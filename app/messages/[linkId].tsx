import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ThreadHeader } from '@/components/messages/ThreadHeader';
import { ThreadView } from '@/components/messages/ThreadView';
import { Screen } from '@/components/ui/Screen';

export default function ThreadRoute(): ReactElement {
  const { linkId } = useLocalSearchParams<{ linkId: string }>();
  return (
    <Screen>
      <ThreadHeader linkId={linkId} />
      <ThreadView key={linkId} linkId={linkId} />
    </Screen>
  );
}
