import { useMutation } from '@tanstack/react-query';

import { useOverlays } from '@/hooks/useOverlays';
import { useProfile } from '@/hooks/useProfile';
import { useRefresh } from '@/hooks/useRefresh';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { getErrorMessageKey } from '@/services/api/error-messages';
import type { LinkSummary } from '@/services/api/generated/types.gen';
import { unlinkPartner } from '@/services/links/link-queries';

type LinkIdentity = Pick<LinkSummary, 'id' | 'partnerId' | 'partnerName'>;

/** Returns a function that asks for confirmation, then removes the link and drops its cached data. */
export function useUnlinkDialog(onUnlinked?: () => void): (link: LinkIdentity) => void {
  const services = useServices();
  const { t } = useTranslator();
  const { role } = useProfile();
  const { showDialog, showToast } = useOverlays();
  const { refreshData } = useRefresh();
  const { mutate } = useMutation({
    mutationFn: (link: LinkIdentity) => unlinkPartner(services, link.id),
    onSuccess: (_result, link) => {
      showToast({ message: t('links.unlink.removed', { name: link.partnerName }) });
      onUnlinked?.();
      // The server has reassigned the coach's tasks and erased the link's notifications.
      refreshData();
    },
    onError: (error) => showToast({ message: t(getErrorMessageKey(error)), tone: 'danger' }),
  });

  return (link) =>
    showDialog({
      title: t('links.unlink.title', { name: link.partnerName }),
      message: t(`links.unlink.${role}.message`),
      actions: [{ label: t(`links.unlink.${role}.action`), variant: 'danger', onPress: () => mutate(link) }],
    });
}
