import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ExamCountdownTag } from '@/components/curriculum/ExamCountdownTag';
import { TargetSheet } from '@/components/study/TargetSheet';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import type { IconName } from '@/components/ui/Icon';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { useStartFocus } from '@/hooks/timer/useStartFocus';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useAccountState } from '@/hooks/useAccountState';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { DayProgress } from '@/lib/day-progress';
import { formatHeroHeadline } from '@/services/home/hero-headline';
import { changeTimerTarget } from '@/services/timer/timer-actions';
import { selectTimerTarget } from '@/services/timer/timer-selectors';
import { SPACE } from '@/theme/metrics';
import { getTimerAppearance } from '@/theme/timer-appearance';

import { HeroTargetButton } from './HeroTargetButton';

const MIN_MASCOT_SIZE = 76;
const MAX_MASCOT_SIZE = 124;
/** The part of the screen's width that the padding and a one-line headline need. */
const RESERVED_WIDTH = 260;

type Props = { progress: DayProgress };

export function FocusHero({ progress }: Props): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const { isDark } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const mascotSize = Math.min(MAX_MASCOT_SIZE, Math.max(MIN_MASCOT_SIZE, width / fontScale - RESERVED_WIDTH));
  const target = useAccountState(selectTimerTarget);
  const timerState = useTimerState();
  const startFocus = useStartFocus();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function getAction(): { icon: IconName; label: string; onPress: () => void } {
    if (timerState.phase) {
      return { icon: 'timer', label: t('timer.controls.openTimer'), onPress: () => router.navigate('/student/focus') };
    }
    if (target) return { icon: 'play', label: t('home.hero.startFocus'), onPress: startFocus };
    return { icon: 'add', label: t('home.hero.addSubject'), onPress: () => setIsPickerOpen(true) };
  }

  const idlePose = progress.isGoalMet ? 'success' : 'idle';

  return (
    <HeroCard style={styles.card}>
      <View style={styles.content}>
        <ExamCountdownTag />
        <Text variant="heading" color="onHero" role="heading">
          {target ? formatHeroHeadline(t, progress, timerState) : t('home.hero.firstSubjectTitle')}
        </Text>
        {target ? (
          <HeroTargetButton target={target} onPress={() => setIsPickerOpen(true)} />
        ) : (
          <Text variant="caption" color="onHero">
            {t('home.hero.firstSubjectMessage')}
          </Text>
        )}
        <Button {...getAction()} variant={isDark ? 'primary' : 'surface'} style={styles.button} />
      </View>
      <Mascot pose={timerState.phase ? getTimerAppearance(timerState).pose : idlePose} size={mascotSize} />
      {isPickerOpen && (
        <TargetSheet
          target={null}
          onSelect={(selectedTarget) => changeTimerTarget(services, selectedTarget)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingRight: SPACE.sm },
  content: { flex: 1, alignItems: 'flex-start' },
  button: { minWidth: 168, maxWidth: '100%', minHeight: 46, marginTop: SPACE.md },
});
