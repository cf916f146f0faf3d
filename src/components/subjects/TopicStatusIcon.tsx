import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { TopicStatus } from '@/lib/subjects/topic-progress';
import type { ColorName } from '@/theme/themes';

const STATUS_ICONS: Record<TopicStatus, { name: IconName; color: ColorName }> = {
  not_started: { name: 'ellipse-outline', color: 'textSubdued' },
  in_progress: { name: 'contrast', color: 'primary' },
  done: { name: 'checkmark-circle', color: 'success' },
};

type Props = { status: TopicStatus };

export function TopicStatusIcon({ status }: Props): ReactElement {
  return <Icon {...STATUS_ICONS[status]} size={28} />;
}
