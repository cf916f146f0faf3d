import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/hooks/useTranslator';
import { parseWholeNumber } from '@/lib/parse-input';
import { QUESTION_COUNT_RANGE } from '@/services/forms/question-count-schema';
import { SIZES, SPACE } from '@/theme/metrics';

const INCREMENTS = [5, 10, 20];

type Props = { value: string; onChange: (value: string) => void };

export function SolvedShortcuts({ value, onChange }: Props): ReactElement {
  const { t } = useTranslator();
  const solved = parseWholeNumber(value) ?? 0;
  return (
    <Row style={styles.row}>
      {INCREMENTS.map((increment) => (
        <Button
          key={increment}
          label={`+${increment}`}
          accessibilityLabel={`${t('common.counts.solved')} +${increment}`}
          variant="secondary"
          isCompact
          isDisabled={solved + increment > QUESTION_COUNT_RANGE.max}
          onPress={() => onChange(String(solved + increment))}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', marginTop: -SPACE.xs },
  button: { minWidth: SIZES.control, paddingHorizontal: SPACE.sm },
});
