import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/useStyles';

import { DataWarnings } from './DataWarnings';
import { MeshBackground } from './MeshBackground';

type Props = { children: ReactNode; areWarningsHidden?: boolean };

/** The root of every route: the mesh background, the top safe area and app-wide warnings. */
export function Screen({ children, areWarningsHidden }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <MeshBackground />
      {!areWarningsHidden && <DataWarnings />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
