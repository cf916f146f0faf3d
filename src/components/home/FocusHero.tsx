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
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useStartFocus } from '@/hooks/timer/useStartFocus';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useAccountState } from '@/hooks/useAccountState';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { Translate } from '@/i18n/translate';
import type { DayProgress } from '@/lib/day-progress';
import { setLastTarget } from '@/services/study/last-target';
import { selectTimerTarget } from '@/services/timer/timer-selectors';
import { SPACE } from '@/theme/metrics';
import { getTimerAppearance } from '@/theme/timer-appearance';

type Props = { progress: DayProgress };

function getHeadline(t: Translate, { goal, isGoalMet, minutes, totals }: DayProgress): string {
  if (goal === null) return t('home.hero.noGoal');
  if (isGoalMet) return t('home.hero.goalMet');
  if (minutes < goal.dailyMinutesGoal) return t('home.hero.minutesLeft', { count: goal.dailyMinutesGoal - minutes });
  return t('home.hero.questionsLeft', { count: goal.dailyQuestionsGoal - totals.solved });
}

export function FocusHero({ progress }: Props): ReactElement {
  const { store } = useServices();
  const { t } = useTranslator();
  const { isDark } = useTheme();
  const mascotSize = useWindowDimensions().width < 360 ? 84 : 124;
  const target = useAccountState(selectTimerTarget);
  const timerState = useTimerState();
  const startFocus = useStartFocus();
  const { label: targetLabel } = useTargetDetails(target);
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
        <Text variant="heading" color="onHero">
          {target ? getHeadline(t, progress) : t('home.hero.firstSubjectTitle')}
        </Text>
        <Text variant="caption" color="onHero" numberOfLines={2}>
          {target ? targetLabel : t('home.hero.firstSubjectMessage')}
        </Text>
        <Button {...getAction()} variant={isDark ? 'primary' : 'surface'} style={styles.button} />
      </View>
      <Mascot pose={timerState.phase ? getTimerAppearance(timerState).pose : idlePose} size={mascotSize} />
      {isPickerOpen && (
        <TargetSheet
          target={null}
          onSelect={(selectedTarget) => setLastTarget(store, selectedTarget)}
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
