import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTimerControls } from '@/hooks/timer/useTimerControls';
import { useTimerState } from '@/hooks/timer/useTimerState';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';
import { canExtendPhase, EXTENSION_MINUTES } from '@/lib/timer/timer-commands';
import { getActiveBlock, getCurrentKind } from '@/lib/timer/timer-state';
import { SPACE } from '@/theme/metrics';

import { CycleSegment } from './CycleSegment';

/** The blocks until the long break, and the button that extends the active phase. */
export function CyclePosition(): ReactElement {
  const { t } = useTranslator();
  const { sendCommand } = useTimerControls();
  const { blocksPerLongBreak } = useProfile();
  const state = useTimerState();
  const { phase, completedBlockCount } = state;
  const kind = getCurrentKind(state);
  // `blocksPerLongBreak` can be lowered below the count in mid-cycle.
  const activeIndex = Math.min(completedBlockCount, blocksPerLongBreak - 1);

  return (
    <Row gap={SPACE.md} style={styles.row}>
      <Row gap={6} aria-hidden style={styles.segments}>
        {Array.from({ length: blocksPerLongBreak }, (_, blockIndex) => (
          <CycleSegment
            key={blockIndex}
            isCompleted={blockIndex < completedBlockCount}
            block={blockIndex === activeIndex ? getActiveBlock(state) : null}
          />
        ))}
      </Row>
      <Text variant="caption" color="textSubdued" maxFontSizeMultiplier={1.3} style={styles.label}>
        {kind === 'work'
          ? t('timer.position', { position: activeIndex + 1, total: blocksPerLongBreak })
          : t(`timer.kinds.${kind}`)}
      </Text>
      {phase && (
        <Button
          label={t('timer.controls.extend', { count: EXTENSION_MINUTES })}
          variant="surface"
          isCompact
          isDisabled={!canExtendPhase(phase)}
          onPress={() => sendCommand({ type: 'extend' })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  segments: { flexShrink: 1 },
  label: { flexShrink: 0 },
});
