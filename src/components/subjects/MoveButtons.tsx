import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/hooks/useTranslator';

type Props = { index: number; itemCount: number; onMove: (targetIndex: number) => void };

export function MoveButtons({ index, itemCount, onMove }: Props): ReactElement {
  const { t } = useTranslator();

  function formatPosition(positionIndex: number): string {
    return t('subjects.order.position', { position: positionIndex + 1, itemCount });
  }

  function moveItem(targetIndex: number): void {
    onMove(targetIndex);
    AccessibilityInfo.announceForAccessibility(formatPosition(targetIndex));
  }

  return (
    <ListRow
      title={t('subjects.order.title')}
      subtitle={formatPosition(index)}
      leading={<IconTile icon="swap-vertical" />}
      trailing={
        <Row>
          <IconButton
            icon="arrow-up"
            variant="inset"
            label={t('subjects.order.moveUp')}
            isDisabled={index === 0}
            onPress={() => moveItem(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            variant="inset"
            label={t('subjects.order.moveDown')}
            isDisabled={index === itemCount - 1}
            onPress={() => moveItem(index + 1)}
          />
        </Row>
      }
    />
  );
}
