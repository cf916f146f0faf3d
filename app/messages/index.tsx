import type { ReactElement } from 'react';

import { ThreadListView } from '@/components/messages/ThreadListView';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { navigateToRoute } from '@/hooks/navigate-to-route';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';

export default function ThreadListRoute(): ReactElement {
  const { t } = useTranslator();
  const { role } = useProfile();
  const linkAction = { label: t('links.shortcut.addTitle'), onPress: () => navigateToRoute('/student/coaches') };

  return (
    <Screen>
      <DetailHeader title={t('common.tabs.messages')} />
      <ThreadListView emptyAction={role === 'student' ? linkAction : undefined} />
    </Screen>
  );
}
