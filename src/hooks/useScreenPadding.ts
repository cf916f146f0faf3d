import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACE } from '@/theme/metrics';

/** Returns the padding that centers content on a tablet and scrolls it clear of the tab bar or the home indicator. */
export function useScreenPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const tabBarHeight = use(BottomTabBarHeightContext);
  return {
    paddingHorizontal: Math.max(SPACE.lg, insets.left, insets.right, (width - SIZES.maxContentWidth) / 2),
    paddingBottom: (tabBarHeight ?? insets.bottom) + SPACE.lg,
  };
}
