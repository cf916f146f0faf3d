import type { ComponentProps, ReactElement } from 'react';

import { NoMatchingStudents } from '@/components/coach/NoMatchingStudents';
import { PushPermissionBanner } from '@/components/push/PushPermissionBanner';
import { CardListView } from '@/components/ui/CardListView';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { useLinks } from '@/hooks/links/useLinks';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';
import { matchesQuery } from '@/lib/text-search';

import { ThreadRow } from './ThreadRow';

const POLL_INTERVAL_MS = 10_000;

type Props = { searchQuery?: string; emptyAction: ComponentProps<typeof MascotMessage>['action'] };

export function ThreadListView({ searchQuery = '', emptyAction }: Props): ReactElement {
  const { t } = useTranslator();
  const { role } = useProfile();
  const query = useLinks(POLL_INTERVAL_MS);
  const links = query.data ?? [];
  const visibleLinks = links.filter(({ partnerName }) => matchesQuery(partnerName, searchQuery));

  return (
    <CardListView items={visibleLinks} renderRow={(link) => <ThreadRow link={link} />}>
      <QueryStatus query={query} skeletonCardHeights={[76, 76, 76]} />
      {links.length > 0 && searchQuery === '' && <PushPermissionBanner />}
      {links.length > 0 && visibleLinks.length === 0 && <NoMatchingStudents />}
      {query.data?.length === 0 && (
        <MascotMessage
          title={t('messages.noThreads.title')}
          message={t(`messages.noThreads.${role}`)}
          action={emptyAction}
        />
      )}
    </CardListView>
  );
}
