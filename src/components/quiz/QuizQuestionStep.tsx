import { useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { HeroCard } from '@/components/ui/HeroCard';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useHaptics } from '@/hooks/useHaptics';
import { useTranslator } from '@/hooks/useTranslator';
import { OPTION_LETTERS, type QuizQuestion } from '@/lib/quiz/quiz-questions';
import { SPACE } from '@/theme/metrics';

import { QuizOption } from './QuizOption';

type Props = {
  question: QuizQuestion;
  questionNumber: number;
  /** Undefined until the question is answered. */
  chosenIndex: number | undefined;
  continueLabel: string;
  onChoose: (optionIndex: number) => void;
  onContinue: () => void;
};

export function QuizQuestionStep({
  question,
  questionNumber,
  chosenIndex,
  continueLabel,
  onChoose,
  onContinue,
}: Props): ReactElement {
  const { t } = useTranslator();
  const playHaptic = useHaptics();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { options, answerIndex } = question;
  const isAnswered = chosenIndex !== undefined;
  const isCorrect = chosenIndex === answerIndex;

  function getFeedback(optionIndex: number): string {
    return optionIndex === answerIndex
      ? t('ai.quiz.correct')
      : t('ai.quiz.incorrect', { letter: OPTION_LETTERS.charAt(answerIndex) });
  }

  function getOutcome(optionIndex: number): 'correct' | 'wrong' | null {
    if (isAnswered && optionIndex === answerIndex) return 'correct';
    return optionIndex === chosenIndex ? 'wrong' : null;
  }

  function chooseOption(optionIndex: number): void {
    if (isAnswered) return;
    playHaptic(optionIndex === answerIndex ? 'success' : 'impact');
    AccessibilityInfo.announceForAccessibility(getFeedback(optionIndex));
    onChoose(optionIndex);
  }

  // On a short screen the feedback card covers the last two options.
  function scrollToAnswer(): void {
    if (answerIndex >= options.length / 2) scrollRef.current?.scrollToEnd();
  }

  return (
    <>
      <ScreenScroll ref={scrollRef}>
        <HeroCard style={styles.question}>
          <Tag label={t('ai.quiz.questionNumber', { number: questionNumber })} icon="sparkles" color="onHero" />
          <Text variant={question.question.length > 100 ? 'section' : 'heading'} color="onHero">
            {question.question}
          </Text>
        </HeroCard>
        <DoubleTapGuard style={styles.options}>
          {options.map((option, optionIndex) => (
            <QuizOption
              key={option}
              letter={OPTION_LETTERS.charAt(optionIndex)}
              text={option}
              outcome={getOutcome(optionIndex)}
              onPress={() => chooseOption(optionIndex)}
            />
          ))}
        </DoubleTapGuard>
      </ScreenScroll>
      {isAnswered && (
        <ScreenFooter>
          <View onLayout={scrollToAnswer}>
            <Card>
              <Row>
                <Mascot pose={isCorrect ? 'success' : 'focus'} size={44} />
                <Text
                  variant="button"
                  color={isCorrect ? 'success' : 'danger'}
                  maxFontSizeMultiplier={1.3}
                  style={styles.feedback}
                >
                  {getFeedback(chosenIndex)}
                </Text>
              </Row>
              <Button label={continueLabel} onPress={onContinue} />
            </Card>
          </View>
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'flex-start', gap: SPACE.sm, padding: SPACE.xl },
  options: { gap: SPACE.md },
  feedback: { flex: 1 },
});
