import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { getExamDate } from '@/lib/curriculum/exam-countdown';
import type { ExamChoice } from '@/lib/setup/exam-choice';
import { zProfile } from '@/services/api/generated/zod.gen';
import { formatExamCountdown } from '@/services/curriculum/countdown-label';
import { SPACE } from '@/theme/metrics';

const EXAM_FIELDS = [...zProfile.shape.examField.unwrap().options, null];

type Props = { value: ExamChoice; onChange: (value: ExamChoice) => void };

/** The YKS field and the exam date of the chosen track. */
export function ExamDetailFields({ value, onChange }: Props): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const countdown = formatExamCountdown(t, value, today);

  return (
    <>
      {value.examTrack === 'YKS' && (
        <View>
          <Text variant="caption" color="textSubdued" aria-hidden>
            {t('setup.examField')}
          </Text>
          <View role="radiogroup" aria-label={t('setup.examField')} style={styles.chips}>
            {EXAM_FIELDS.map((examField) => {
              const label = t(`subjects.starter.lists.${examField ?? 'TYT'}`);
              return (
                <Chip
                  key={label}
                  label={label}
                  isSelected={examField === value.examField}
                  onPress={() => onChange({ ...value, examField })}
                />
              );
            })}
          </View>
        </View>
      )}
      <DateField
        label={t('setup.examDate')}
        placeholder={t('setup.examDatePlaceholder')}
        value={countdown === null ? null : getExamDate(value)}
        minimumDate={today}
        onChange={(examDate) => onChange({ ...value, examDate })}
        onClear={value.examDate === null ? undefined : () => onChange({ ...value, examDate: null })}
      />
      {countdown !== null && (
        <Row>
          <Tag icon="flag" color="primary" label={countdown} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
