import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/hooks/useStyles';
import { RADII, SIZES } from '@/theme/metrics';

type Props = { icon: IconName; label: string; onPress: () => void };

export function SideControl({ icon, label, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.control}>
      <View style={styles.circle}>
        <Icon name={icon} />
      </View>
      <Text variant="caption" color="textSubdued" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  control: { alignItems: 'center', gap: 2, paddingTop: 10 },
  circle: {
    width: SIZES.control,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
