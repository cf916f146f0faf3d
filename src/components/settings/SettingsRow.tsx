import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { ColorName } from '@/theme/themes';

export type SettingsRowProps = { icon: IconName; color: ColorName; title: string; value: string };

type Props = SettingsRowProps & { onPress: () => void };

export function SettingsRow({ icon, color, title, value, onPress }: Props): ReactElement {
  return <ListRow title={title} subtitle={value} leading={<IconTile icon={icon} color={color} />} onPress={onPress} />;
}
