import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACE } from '@/theme/metrics';
import { applyOpacity, type ColorName } from '@/theme/themes';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

type Props = { icon: IconName; message: string; color?: ColorName; action?: { label: string; onPress: () => void } };

/** A notice above a screen's content. */
export function Banner({ icon, message, color = 'streak', action }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <Row style={[styles.banner, { borderColor: applyOpacity(colors[color], 0.45) }]}>
      <Icon name={icon} color={color} />
      <Text variant="caption" role="alert" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="link" isCompact style={styles.action} />}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  message: { flex: 1, paddingVertical: SPACE.sm },
  action: { maxWidth: '40%' },
}));
