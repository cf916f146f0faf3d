import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { BareTextInput } from '@/components/ui/BareTextInput';
import type { ExamForm } from '@/hooks/mock-exams/useExamForm';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { TestInput } from '@/services/mock-exams/exam-schema';
import { RADII } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';

export const ANSWER_INPUT_WIDTH = 60;

type Props = {
  control: ExamForm['control'];
  sectionKey: string;
  outcome: keyof TestInput;
  label: string;
  /** Omitted for the last field, whose return key closes the keyboard. */
  onNext?: () => void;
};

export function AnswerCountInput({ control, sectionKey, outcome, label, onNext }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: `tests.${sectionKey}.${outcome}`,
    // An error on another field, such as the sum's, can depend on this one.
    rules: { deps: 'tests' },
  });

  return (
    <BareTextInput
      ref={ref}
      aria-label={label}
      value={value}
      placeholder={isFocused ? undefined : '–'}
      placeholderTextColor={colors.outline}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onSubmitEditing={onNext}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      returnKeyType={onNext ? 'next' : 'done'}
      inputMode="numeric"
      selectTextOnFocus
      maxFontSizeMultiplier={1.3}
      style={[styles.input, styles[outcome], isFocused && styles.focused, fieldState.invalid && styles.invalid]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    ...TEXT_STYLES.heading,
    width: ANSWER_INPUT_WIDTH,
    height: 48,
    padding: 0,
    textAlign: 'center',
    backgroundColor: colors.surfaceInset,
    borderColor: colors.border,
    borderRadius: RADII.tile,
    borderWidth: 1.5,
  },
  correct: { color: colors.success },
  wrong: { color: colors.danger },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
