import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ThreadView } from '@/components/messages/ThreadView';
import { Avatar } from '@/components/ui/Avatar';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useLinks } from '@/hooks/links/useLinks';
import { useTranslator } from '@/hooks/useTranslator';

export default function ThreadRoute(): ReactElement {
  const { t } = useTranslator();
  const { linkId } = useLocalSearchParams<{ linkId: string }>();
  const link = useLinks().data?.find(({ id }) => id === linkId);

  return (
    <Screen>
      <DetailHeader
        title={link?.partnerName ?? t('common.tabs.messages')}
        action={link && <Avatar name={link.partnerName} />}
      />
      <ThreadView key={linkId} linkId={linkId} />
    </Screen>
  );
}
