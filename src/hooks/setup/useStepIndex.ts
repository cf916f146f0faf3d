import { useEffect, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

type StepNavigation = { stepIndex: number; showNextStep: () => void; showPreviousStep: () => void };

/** Android's back button returns to the previous step, and keeps its default action on the first. */
export function useStepIndex(): StepNavigation {
  const [stepIndex, setStepIndex] = useState(0);

  useEffect(() => {
    Keyboard.dismiss();
    if (stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  return {
    stepIndex,
    showNextStep: () => setStepIndex(stepIndex + 1),
    showPreviousStep: () => setStepIndex(stepIndex - 1),
  };
}
