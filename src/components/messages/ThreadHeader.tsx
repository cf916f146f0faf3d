import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { IconButton } from '@/components/ui/IconButton';
import { useLinks } from '@/hooks/links/useLinks';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';

type Props = { linkId: string };

export function ThreadHeader({ linkId }: Props): ReactElement {
  const { t } = useTranslator();
  const { role } = useProfile();
  const link = useLinks().data?.find(({ id }) => id === linkId);
  if (!link) return <DetailHeader title={t('common.tabs.messages')} />;

  const action =
    role === 'coach' ? (
      <IconButton
        icon="stats-chart-outline"
        label={t('messages.openStudent')}
        onPress={() => router.navigate(`/coach/student/${link.partnerId}`)}
      />
    ) : (
      <Avatar name={link.partnerName} />
    );
  return <DetailHeader title={link.partnerName} action={action} />;
}
