import type { IconName } from '@/components/ui/Icon';
import type { SyncState } from '@/lib/settings/sync-state';
import type { MascotPose } from '@/theme/mascot-svg';
import type { ColorName } from '@/theme/themes';

export const SYNC_STATE_STYLES: Record<SyncState, { icon: IconName; color: ColorName; pose: MascotPose }> = {
  synced: { icon: 'cloud-done', color: 'success', pose: 'success' },
  pending: { icon: 'cloud-upload', color: 'questions', pose: 'focus' },
  offline: { icon: 'cloud-offline', color: 'streak', pose: 'break' },
  failing: { icon: 'hourglass', color: 'streak', pose: 'break' },
  tokenExpired: { icon: 'key', color: 'streak', pose: 'break' },
  refused: { icon: 'alert-circle', color: 'danger', pose: 'focus' },
};
