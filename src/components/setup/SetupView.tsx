import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useSetupDraft } from '@/hooks/setup/useSetupDraft';
import { useStepIndex } from '@/hooks/setup/useStepIndex';
import { useTranslator } from '@/hooks/useTranslator';
import { SETUP_STEPS, type SetupStep } from '@/lib/setup/setup-steps';
import type { MascotPose } from '@/theme/mascot-svg';
import { DURATIONS_MS, SPACE } from '@/theme/metrics';

import { MascotHero } from './MascotHero';
import { SetupHeader } from './SetupHeader';
import { SetupStepActions } from './SetupStepActions';
import { SetupStepFields } from './SetupStepFields';

const STEP_POSES: Record<SetupStep, MascotPose> = {
  identity: 'idle',
  exam: 'focus',
  goal: 'idle',
  subjects: 'success',
};

export function SetupView(): ReactElement {
  const { t } = useTranslator();
  const draft = useSetupDraft();
  const { stepIndex, showNextStep, showPreviousStep } = useStepIndex();
  const steps = SETUP_STEPS[draft.role];
  const step = steps[stepIndex] ?? 'identity';

  return (
    <>
      <SetupHeader stepIndex={stepIndex} stepCount={steps.length} onBack={showPreviousStep} />
      <Animated.View key={step} entering={FadeIn.duration(DURATIONS_MS.fast)} style={styles.step}>
        <ScreenScroll contentStyle={styles.content}>
          <MascotHero title={t(`setup.${step}.title`)} message={t(`setup.${step}.message`)} pose={STEP_POSES[step]} />
          <SetupStepFields step={step} draft={draft} />
        </ScreenScroll>
      </Animated.View>
      <ScreenFooter>
        <SetupStepActions step={step} draft={draft} onNext={showNextStep} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  content: { paddingBottom: SPACE.lg },
});
