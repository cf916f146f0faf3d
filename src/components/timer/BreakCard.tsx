import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useStartBlock } from '@/hooks/timer/useStartBlock';
import { useTranslator } from '@/hooks/useTranslator';
import type { BreakKind } from '@/lib/timer/timer-state';
import { SPACE } from '@/theme/metrics';

const TILES = {
  shortBreak: { icon: 'cafe', color: 'success' },
  longBreak: { icon: 'walk', color: 'longBreak' },
} as const;

type Props = { kind: BreakKind };

export function BreakCard({ kind }: Props): ReactElement {
  const { t } = useTranslator();
  const startBlock = useStartBlock();

  return (
    <Card style={styles.card}>
      <ListRow
        title={t(`timer.breakTips.${kind}.title`)}
        subtitle={t(`timer.breakTips.${kind}.message`)}
        leading={<IconTile {...TILES[kind]} />}
      />
      <Button icon="play" label={t('timer.controls.startNext')} variant="secondary" isCompact onPress={startBlock} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: 14, paddingTop: SPACE.sm },
});
