import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useUnlinkDialog } from '@/hooks/links/useUnlinkDialog';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { toLocalDate } from '@/lib/local-date';
import type { LinkSummary } from '@/services/api/generated/types.gen';
import { formatUnreadLabel } from '@/services/inbox/inbox-labels';
import { SPACE } from '@/theme/metrics';

type Props = { links: readonly LinkSummary[] };

export function LinkedCoachesSection({ links }: Props): ReactElement | null {
  const { t, formatDay } = useTranslator();
  const today = useToday();
  const confirmUnlink = useUnlinkDialog();
  if (links.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('links.yourCoaches')} />
      <ListCard>
        {links.map((link) => (
          <ListRow
            key={link.id}
            title={link.partnerName}
            subtitle={t('links.linkedOn', { day: formatDay(toLocalDate(Date.parse(link.createdAt)), today) })}
            leading={<Avatar name={link.partnerName} />}
            trailing={
              <Row gap={SPACE.xs}>
                <IconButton
                  icon="chatbubble-ellipses"
                  variant="tinted"
                  label={formatUnreadLabel(t, t('links.sendMessage', { name: link.partnerName }), link.unreadCount)}
                  badgeCount={link.unreadCount}
                  onPress={() => router.navigate(`/messages/${link.id}`)}
                />
                <IconButton
                  icon="person-remove-outline"
                  variant="inset"
                  color="danger"
                  label={t('links.unlink.label', { name: link.partnerName })}
                  onPress={() => confirmUnlink(link)}
                />
              </Row>
            }
          />
        ))}
      </ListCard>
    </>
  );
}
