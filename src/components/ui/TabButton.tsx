import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { SPACE } from '@/theme/metrics';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type TabItem = { routeName: string; label: string; icon: IconName; selectedIcon: IconName; badgeCount?: number };

type Props = { tab: TabItem; isSelected: boolean; onPress: () => void };

export function TabButton({
  tab: { label, icon, selectedIcon, badgeCount = 0 },
  isSelected,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSubdued';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={isSelected ? selectedIcon : icon} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <CountBadge count={badgeCount} />
          </View>
        )}
      </View>
      <Text variant="micro" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACE.sm, paddingBottom: 10 },
  indicator: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  badge: { position: 'absolute', top: -3, right: 2 },
}));
