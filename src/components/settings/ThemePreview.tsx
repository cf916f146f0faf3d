import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/charts/ProgressRing';
import { GradientFill } from '@/components/ui/GradientFill';
import { Mascot } from '@/components/ui/Mascot';
import { MeshBackground } from '@/components/ui/MeshBackground';
import { Row } from '@/components/ui/Row';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { RADII, SPACE } from '@/theme/metrics';

/** A miniature of Today, drawn with the real components in the theme of the nearest `ThemeContext`. */
export function ThemePreview(): ReactElement {
  const { gradients, isDark } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.screen}>
      <MeshBackground />
      <Row gap={0} style={styles.hero}>
        <GradientFill colors={gradients.hero} borderRadius={SPACE.md} />
        <View style={styles.heroContent}>
          <View style={styles.heroTitle} />
          <View style={styles.heroButton}>{isDark && <GradientFill colors={gradients.button} borderRadius={0} />}</View>
        </View>
        <Mascot pose="idle" size={40} />
      </Row>
      <Card style={styles.rings}>
        <ProgressRing progress={0.75} size={34} strokeWidth={5} gradient={gradients.minutes} />
        <ProgressRing progress={0.6} size={34} strokeWidth={5} gradient={gradients.questions} />
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: {
    gap: 6,
    padding: SPACE.sm,
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
  hero: { padding: SPACE.xs, paddingLeft: 10 },
  heroContent: { flex: 1, gap: 6 },
  heroTitle: { width: '85%', height: 6, borderRadius: RADII.pill, backgroundColor: colors.onHero },
  heroButton: { width: '55%', height: 13, overflow: 'hidden', borderRadius: 5, backgroundColor: colors.surface },
  rings: { flexDirection: 'row', justifyContent: 'space-evenly', gap: 0, padding: SPACE.sm, borderRadius: SPACE.md },
}));
