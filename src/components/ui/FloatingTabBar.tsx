import { LinearGradient } from 'expo-linear-gradient';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenPadding } from '@/hooks/useScreenPadding';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { SPACE } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';

import { TabButton, type TabItem } from './TabButton';

type Props = Pick<BottomTabBarProps, 'state' | 'navigation' | 'insets'> & {
  tabs: readonly TabItem[];
  /** Shown above the tabs. Screens scroll clear of it too. */
  accessory?: ReactNode;
};

export function FloatingTabBar({ state, navigation, insets, tabs, accessory }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { paddingHorizontal } = useScreenPadding();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingHorizontal, paddingBottom: Math.max(insets.bottom, SPACE.md) }]}
    >
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background]}
        locations={[0, 0.36]}
        style={styles.backdrop}
      />
      {accessory}
      <View role="tablist" style={styles.bar}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isSelected={state.routes[state.index]?.name === tab.routeName}
            onPress={() => selectTab(tab.routeName)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, gap: SPACE.sm, pointerEvents: 'box-none' },
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.xs,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
