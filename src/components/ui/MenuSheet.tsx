import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export type MenuAction = { label: string; icon: IconName; onPress: () => void; isDestructive?: boolean };

type Props = { title: string; actions: readonly MenuAction[]; onClose: () => void };

/** A sheet of actions. It calls `onClose` before the chosen action's `onPress`. */
export function MenuSheet({ title, actions, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(({ label, icon, onPress, isDestructive }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            leading={<IconTile icon={icon} color={isDestructive ? 'danger' : 'primary'} />}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
