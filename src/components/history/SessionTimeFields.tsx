import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { StudyDateField } from '@/components/questions/StudyDateField';
import { FormNumberStepper } from '@/components/ui/FormNumberStepper';
import { Row } from '@/components/ui/Row';
import { TimeField } from '@/components/ui/TimeField';
import { useTranslator } from '@/hooks/useTranslator';
import { SESSION_MINUTE_RANGE, type SessionInput, type SessionValues } from '@/services/history/session-schema';

type Props = { control: Control<SessionInput, unknown, SessionValues> };

export function SessionTimeFields({ control }: Props): ReactElement {
  const { t } = useTranslator();

  return (
    <>
      <Row style={styles.row}>
        <View style={styles.field}>
          <StudyDateField control={control} name="date" />
        </View>
        <View style={styles.field}>
          <Controller
            control={control}
            name="endTime"
            render={({ field, fieldState }) => (
              <TimeField
                label={t('history.form.endTime')}
                value={field.value}
                onChange={field.onChange}
                errorMessage={fieldState.error?.message}
              />
            )}
          />
        </View>
      </Row>
      <FormNumberStepper
        control={control}
        name="minutes"
        label={t('home.minutes')}
        color="minutes"
        range={SESSION_MINUTE_RANGE}
        step={5}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', flexWrap: 'wrap' },
  field: { flexGrow: 1, flexBasis: 168 },
});
