import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useInviteCode } from '@/hooks/links/useInviteCode';
import { useLinks } from '@/hooks/links/useLinks';
import { useTranslator } from '@/hooks/useTranslator';
import { LIVE_POLL_INTERVAL_MS } from '@/services/links/link-queries';

import { CoachAccessSection } from './CoachAccessSection';
import { InviteHero } from './InviteHero';
import { LinkedCoachCard } from './LinkedCoachCard';

/** The server enforces this limit; the screen only explains it. */
const MAX_COACH_COUNT = 3;

export function CoachesView(): ReactElement {
  const { t } = useTranslator();
  const { data: links, error: linksError } = useLinks(LIVE_POLL_INTERVAL_MS);
  const {
    query: { data: inviteCode, error: inviteError },
    isCreating,
    createCode,
  } = useInviteCode();
  const data = links && inviteCode !== undefined ? { links, inviteCode } : undefined;

  return (
    <ScreenScroll isRefreshable>
      <QueryStatus query={{ data, error: linksError ?? inviteError }} skeletonCardHeights={[190]} />
      {data && (
        <>
          {data.links.length > 0 && <SectionTitle title={t('links.yourCoaches')} />}
          {data.links.map((link) => (
            <LinkedCoachCard key={link.id} link={link} />
          ))}
          {data.links.length < MAX_COACH_COUNT ? (
            <InviteHero
              inviteCode={data.inviteCode}
              hasCoach={data.links.length > 0}
              isCreating={isCreating}
              onCreate={createCode}
            />
          ) : (
            <Banner icon="people" color="primary" message={t('links.limitReached', { count: MAX_COACH_COUNT })} />
          )}
        </>
      )}
      <CoachAccessSection />
    </ScreenScroll>
  );
}
