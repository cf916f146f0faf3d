import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import type { MascotPose } from '@/theme/mascot-svg';
import { SPACE } from '@/theme/metrics';

type Props = { title: string; message: string; pose: MascotPose; action?: ReactNode };

/** A hero card in which the mascot introduces the screen. */
export function MascotHero({ title, message, pose, action }: Props): ReactElement {
  const mascotSize = useWindowDimensions().width < 360 ? 76 : 108;
  return (
    <HeroCard>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.texts}>
          <Text variant="heading" color="onHero" role="heading">
            {title}
          </Text>
          <Text color="onHero">{message}</Text>
        </View>
        <Mascot pose={pose} size={mascotSize} />
      </View>
      {action}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginRight: -SPACE.sm },
  texts: { flex: 1, gap: SPACE.xs },
});
