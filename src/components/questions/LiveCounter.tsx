import { useState, type ReactElement } from 'react';

import { TargetSheet } from '@/components/study/TargetSheet';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { useAccountState } from '@/hooks/useAccountState';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { selectLastTarget, setLastTarget } from '@/services/study/last-target';

import { CounterCard } from './CounterCard';

/** The counter for the last target, or an invitation to add a first subject. */
export function LiveCounter(): ReactElement {
  const { store } = useServices();
  const { t } = useTranslator();
  const target = useAccountState(selectLastTarget);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      {target ? (
        <CounterCard target={target} onChangeTarget={() => setIsPickerOpen(true)} />
      ) : (
        <MascotMessage
          title={t('questions.counter.noSubjectTitle')}
          message={t('questions.counter.noSubjectMessage')}
          action={{ label: t('questions.counter.addSubject'), icon: 'add', onPress: () => setIsPickerOpen(true) }}
        />
      )}
      {isPickerOpen && (
        <TargetSheet
          target={target}
          onSelect={(selectedTarget) => setLastTarget(store, selectedTarget)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
