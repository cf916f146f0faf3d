import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SIZES, SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/themes';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = AccessibilityProps & {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** A pressable row shows a chevron by default. It must not hold another control. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSubdued">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} color="textSubdued" /> : trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.control, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 10 },
  texts: { flex: 1 },
});
