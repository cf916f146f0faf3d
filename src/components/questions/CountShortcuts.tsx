import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/hooks/useTranslator';
import { parseWholeNumber } from '@/lib/parse-input';
import { QUESTION_COUNT_RANGE, type QuestionCountInput } from '@/services/forms/question-count-schema';
import { SPACE } from '@/theme/metrics';

const INCREMENTS = [5, 10, 20];

type Props = { value: QuestionCountInput; onChange: (value: QuestionCountInput) => void };

/** Fills the counts without the keyboard. The first button sets `correct` to `solved`, to step down from. */
export function CountShortcuts({ value, onChange }: Props): ReactElement {
  const { t } = useTranslator();
  const solved = parseWholeNumber(value.solved) ?? 0;
  return (
    <Row style={styles.row}>
      <Button
        label={t('questions.entry.allCorrect')}
        variant="surface"
        isCompact
        isDisabled={solved === 0}
        onPress={() => onChange({ ...value, correct: String(solved), blankCount: '0' })}
        style={styles.allCorrect}
      />
      {INCREMENTS.map((increment) => (
        <Button
          key={increment}
          label={`+${increment}`}
          accessibilityLabel={`${t('common.counts.solved')} +${increment}`}
          variant="secondary"
          isCompact
          isDisabled={solved + increment > QUESTION_COUNT_RANGE.max}
          onPress={() => onChange({ ...value, solved: String(solved + increment) })}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', marginTop: -SPACE.xs },
  allCorrect: { marginRight: 'auto', paddingHorizontal: SPACE.md },
  button: { paddingHorizontal: SPACE.md },
});
