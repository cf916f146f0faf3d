import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getInitials } from '@/lib/person-name';
import { RADII, SIZES } from '@/theme/metrics';
import { applyOpacity, getSubjectColor } from '@/theme/themes';

import { GradientFill } from './GradientFill';
import { Text } from './Text';

/** Excludes the last two subject colors, brown and gray, whose tints look disabled. */
const TINT_COUNT = 10;

type Props = {
  name: string;
  size?: number;
  /** The signed-in user has the brand gradient; everyone else has a tint derived from the name. */
  isCurrentUser?: boolean;
};

export function Avatar({ name, size = SIZES.touchTarget, isCurrentUser }: Props): ReactElement {
  const theme = useTheme();
  const { language } = useTranslator();
  const nameHash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tint = applyOpacity(getSubjectColor(theme, nameHash % TINT_COUNT), theme.isDark ? 0.32 : 0.22);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: isCurrentUser ? theme.colors.primary : tint },
      ]}
    >
      {isCurrentUser && <GradientFill colors={theme.gradients.button} borderRadius={RADII.pill} />}
      <Text
        variant="value"
        color={isCurrentUser ? 'onPrimary' : 'text'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.37 }}
      >
        {getInitials(name, language)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
