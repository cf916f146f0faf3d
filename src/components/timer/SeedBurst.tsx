import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/ui/Mascot';
import { useTheme } from '@/hooks/useTheme';

import { BurstSeed } from './BurstSeed';

const SEEDS_PER_RING = 9;

const RINGS = [
  { gradientName: 'minutes', distance: 175 },
  { gradientName: 'streak', distance: 140 },
  { gradientName: 'questions', distance: 105 },
] as const;

/** The mascot with seeds bursting from behind it. */
export function SeedBurst(): ReactElement {
  const { gradients } = useTheme();

  return (
    <View style={styles.burst}>
      {RINGS.flatMap(({ gradientName, distance }, ringIndex) =>
        Array.from({ length: SEEDS_PER_RING }, (_, seedIndex) => (
          <BurstSeed
            key={`${gradientName}-${seedIndex}`}
            angleRadians={(2 * Math.PI * (seedIndex + ringIndex / RINGS.length)) / SEEDS_PER_RING}
            distance={distance}
            color={gradients[gradientName][1]}
          />
        )),
      )}
      <Mascot pose="success" size={160} />
    </View>
  );
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center' },
});
