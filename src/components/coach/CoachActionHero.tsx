import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import type { IconName } from '@/components/ui/Icon';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import type { MascotPose } from '@/theme/mascot-svg';
import { SPACE } from '@/theme/metrics';

type Props = {
  title: string;
  message: string;
  pose: MascotPose;
  action: { label: string; icon: IconName; onPress: () => void };
};

export function CoachActionHero({ title, message, pose, action }: Props): ReactElement {
  const { isDark } = useTheme();
  const mascotSize = useWindowDimensions().width < 360 ? 76 : 108;

  return (
    <HeroCard style={styles.card}>
      <View style={styles.content}>
        <Text variant="heading" role="heading" color="onHero">
          {title}
        </Text>
        <Text variant="caption" color="onHero">
          {message}
        </Text>
        <Button {...action} variant={isDark ? 'primary' : 'surface'} style={styles.button} />
      </View>
      <Mascot pose={pose} size={mascotSize} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  content: { flex: 1 },
  button: { alignSelf: 'flex-start', maxWidth: '100%', minHeight: 46, marginTop: SPACE.md },
});
