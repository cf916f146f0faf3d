import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { QuestionCountFields } from '@/components/study/QuestionCountFields';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useBlockLogForm, type NextPhase } from '@/hooks/timer/useBlockLogForm';
import { useOvertimeMinutes } from '@/hooks/timer/useOvertimeMinutes';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';
import type { Translate } from '@/i18n/translate';
import type { FocusSession } from '@/lib/records';
import { getMinutes } from '@/lib/study-totals';
import { getPhaseDurationMs } from '@/lib/timer/timer-cycle';
import type { EndedBlock } from '@/services/timer/timer-selectors';

import { BlockLogHeader } from './BlockLogHeader';
import { OvertimeBanner } from './OvertimeBanner';

type Props = EndedBlock & {
  /** Called once the form has unsaved input. Its identity must be stable. */
  onEdit: (block: EndedBlock) => void;
  onClose: () => void;
};

function formatTitle(t: Translate, session: FocusSession): string {
  const count = getMinutes(session);
  if (count === 0) return t('timer.log.secondsSaved', { count: session.workSeconds });
  return t(session.completedBlocks > 0 ? 'timer.log.done' : 'timer.log.saved', { count });
}

/** Asks for the questions of a block whose minutes are already stored. */
export function BlockLogSheet({ session, reason, onEdit, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const settings = useProfile();
  const { pendingBreak } = useTimerState();
  const overtimeMinutes = useOvertimeMinutes(session);
  const { control, isDirty, isEmpty, submitForm, dismissForm } = useBlockLogForm(session, onClose);
  const [isNoteVisible, setIsNoteVisible] = useState(false);
  const title = formatTitle(t, session);

  useEffect(() => {
    if (isDirty) onEdit({ session, reason });
  }, [isDirty, onEdit, session, reason]);

  const isBreakOver =
    pendingBreak !== null && overtimeMinutes * millisecondsInMinute >= getPhaseDurationMs(pendingBreak, settings);
  const dueBreak: NextPhase = pendingBreak && !isBreakOver ? 'break' : null;
  const nextPhase = isBreakOver ? 'block' : dueBreak;

  return (
    <Sheet
      title={title}
      header={<BlockLogHeader title={title} session={session} reason={reason} />}
      hasUnsavedChanges={isDirty}
      onClose={dismissForm}
    >
      {overtimeMinutes > 0 && session.completedBlocks > 0 && (
        <OvertimeBanner session={session} minutes={overtimeMinutes} />
      )}
      <Controller
        control={control}
        name="counts"
        render={({ field, formState }) => (
          <QuestionCountFields value={field.value} onChange={field.onChange} errors={formState.errors.counts} />
        )}
      />
      {isNoteVisible && (
        <FormTextField
          control={control}
          name="note"
          label={t('history.form.note')}
          placeholder={t('history.form.notePlaceholder')}
          autoFocus
          returnKeyType="done"
        />
      )}
      <View>
        <Button
          label={t(nextPhase ? `timer.log.saveAndStart.${nextPhase}` : 'common.save')}
          onPress={() => submitForm(nextPhase)}
        />
        <Row gap={0} style={styles.links}>
          {!isNoteVisible && (
            <Button
              icon="create-outline"
              label={t('timer.log.addNote')}
              variant="link"
              isCompact
              onPress={() => setIsNoteVisible(true)}
            />
          )}
          {isEmpty && (
            <Button label={t('timer.log.noQuestions')} variant="link" isCompact onPress={() => submitForm(dueBreak)} />
          )}
          {!isEmpty && nextPhase && (
            <Button label={t('timer.log.saveOnly')} variant="link" isCompact onPress={() => submitForm(null)} />
          )}
        </Row>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'space-around' },
});
