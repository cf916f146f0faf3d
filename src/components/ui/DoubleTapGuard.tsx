import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 300;

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Ignores touches just after mounting, so that a double tap on the control that it replaces does not hit `children`. */
export function DoubleTapGuard({ style, children }: Props): ReactElement {
  const [isBlocked, setIsBlocked] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return <View style={[style, isBlocked && styles.blocked]}>{children}</View>;
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'none' },
});
