import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsModelAvailable } from '@/hooks/ai/useIsModelAvailable';
import { useTranslator } from '@/hooks/useTranslator';
import type { AiNoteKind } from '@/lib/ai/prompts';
import type { LocalDate } from '@/lib/local-date';
import { SPACE } from '@/theme/metrics';

import { AiNoteContent } from './AiNoteContent';

const KIND_TILES = { tip: { icon: 'bulb', color: 'streak' }, weekly: { icon: 'newspaper', color: 'success' } } as const;

type Props = {
  kind: AiNoteKind;
  /** The day of a tip, or the Monday of a summary's week. */
  periodKey: LocalDate;
  periodSelector?: ReactNode;
};

/** The daily tip or a weekly summary. It renders nothing without a model. */
export function AiNoteCard({ kind, periodKey, periodSelector }: Props): ReactElement | null {
  const { t } = useTranslator();
  if (!useIsModelAvailable()) return null;

  return (
    <Card>
      <Row gap={SPACE.md}>
        <IconTile {...KIND_TILES[kind]} />
        <View style={styles.texts}>
          <Text variant="section" role="heading">
            {t(`ai.${kind}.title`)}
          </Text>
          <Text variant="caption" color="textSubdued">
            {t('ai.onDevice')}
          </Text>
        </View>
      </Row>
      {periodSelector}
      {/* The key cancels a running generation when the period changes. */}
      <AiNoteContent key={periodKey} kind={kind} periodKey={periodKey} />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
