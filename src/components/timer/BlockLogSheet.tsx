import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { QuestionCountFields } from '@/components/study/QuestionCountFields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useBlockLogForm } from '@/hooks/timer/useBlockLogForm';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useTranslator } from '@/hooks/useTranslator';
import type { Translate } from '@/i18n/translate';
import type { FocusSession } from '@/lib/records';
import { getMinutes } from '@/lib/study-totals';
import type { EndedBlock } from '@/services/timer/timer-selectors';

import { BlockLogHeader } from './BlockLogHeader';

type Props = EndedBlock;

function formatTitle(t: Translate, session: FocusSession): string {
  const count = getMinutes(session);
  if (count === 0) return t('timer.log.secondsSaved', { count: session.workSeconds });
  return t(session.completedBlocks > 0 ? 'timer.log.done' : 'timer.log.saved', { count });
}

/** Asks for the questions of a block whose minutes are already stored. */
export function BlockLogSheet({ session, reason }: Props): ReactElement {
  const { t } = useTranslator();
  const isBreakPending = useTimerState().pendingBreak !== null;
  const { control, isDirty, isEmpty, submitForm, dismissForm } = useBlockLogForm(session);
  const title = formatTitle(t, session);

  return (
    <Sheet
      title={title}
      header={<BlockLogHeader title={title} session={session} reason={reason} />}
      hasUnsavedChanges={isDirty}
      onClose={dismissForm}
    >
      <Controller
        control={control}
        name="counts"
        render={({ field, formState }) => (
          <QuestionCountFields value={field.value} onChange={field.onChange} errors={formState.errors.counts} />
        )}
      />
      <View>
        <Button
          label={t(isBreakPending ? 'timer.log.saveAndBreak' : 'common.save')}
          onPress={() => submitForm({ shouldStartBreak: true })}
        />
        {isEmpty && (
          <Button
            label={t('timer.log.noQuestions')}
            variant="plain"
            onPress={() => submitForm({ shouldStartBreak: true })}
          />
        )}
        {!isEmpty && isBreakPending && (
          <Button
            label={t('timer.log.saveOnly')}
            variant="plain"
            onPress={() => submitForm({ shouldStartBreak: false })}
          />
        )}
      </View>
    </Sheet>
  );
}
