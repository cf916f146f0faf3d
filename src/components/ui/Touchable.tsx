import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type Props = Omit<PressableProps, 'style' | 'children'> & { style?: StyleProp<ViewStyle>; children: ReactNode };

/** The base of every control: it compresses and dims while pressed. */
export function Touchable({ style, disabled, ...props }: Props): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isPressed ? 0.97 : 1, { duration: DURATIONS_MS.fast }) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, scaleStyle, isPressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.4 },
});
