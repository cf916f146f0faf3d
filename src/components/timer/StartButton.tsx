import { useState, type ReactElement } from 'react';

import { TargetSheet } from '@/components/study/TargetSheet';
import { Button } from '@/components/ui/Button';
import { useStartBlock } from '@/hooks/timer/useStartBlock';
import { useAccountState } from '@/hooks/useAccountState';
import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import { selectLastTarget } from '@/services/study/last-target';

/** Starts a block, after asking for a first subject if the account has none. */
export function StartButton(): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  const startBlock = useStartBlock();
  const hasTarget = useAccountState(selectLastTarget) !== null;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Button
        icon="play"
        label={t('timer.controls.start')}
        onPress={hasTarget ? startBlock : () => setIsPickerOpen(true)}
        style={styles.button}
      />
      {isPickerOpen && <TargetSheet target={null} onSelect={startBlock} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const useStyles = createStylesHook(({ shadows }) => ({
  button: { minHeight: 60, boxShadow: shadows.button },
}));
