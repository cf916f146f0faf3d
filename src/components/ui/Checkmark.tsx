import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { RADII } from '@/theme/metrics';

import { Icon } from './Icon';

type Props = { isChecked: boolean; shape?: 'square' | 'circle' };

/** Draws a checkbox or radio state. The control around it sets the role and `aria-checked`. */
export function Checkmark({ isChecked, shape = 'square' }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, styles[shape], isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={18} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
  },
  square: { borderRadius: 9 },
  circle: { borderRadius: RADII.pill },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
