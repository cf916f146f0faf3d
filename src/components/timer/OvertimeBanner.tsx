import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { FocusSession } from '@/lib/records';
import { saveOvertime } from '@/services/history/session-actions';

type Props = { session: FocusSession; minutes: number };

/** Offers to count the `minutes` since the end of `session`, for a student who studied past the alert. */
export function OvertimeBanner({ session, minutes }: Props): ReactElement {
  const services = useServices();
  const { t, formatDuration } = useTranslator();
  const { showToast } = useOverlays();
  const duration = formatDuration(minutes);

  function acceptOvertime(): void {
    const restoreLength = saveOvertime(services, session);
    showToast({
      message: t('timer.overtime.added', { duration }),
      action: { label: t('common.undo'), onPress: restoreLength },
    });
  }

  return (
    <Banner
      icon="time"
      color="minutes"
      message={t('timer.overtime.question')}
      action={{ label: t('timer.overtime.add', { duration }), onPress: acceptOvertime }}
    />
  );
}
