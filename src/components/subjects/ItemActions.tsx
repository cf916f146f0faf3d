import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

import { MoveButtons } from './MoveButtons';

type Props = {
  editLabel: string;
  deleteLabel: string;
  index: number;
  itemCount: number;
  onEdit: () => void;
  onMove: (targetIndex: number) => void;
  onDelete: () => void;
};

/** The rows that edit, move and delete a subject or a topic. */
export function ItemActions({
  editLabel,
  deleteLabel,
  index,
  itemCount,
  onEdit,
  onMove,
  onDelete,
}: Props): ReactElement {
  return (
    <View>
      <ListRow title={editLabel} leading={<IconTile icon="pencil" />} trailing={null} onPress={onEdit} />
      {itemCount > 1 && <MoveButtons index={index} itemCount={itemCount} onMove={onMove} />}
      <ListRow
        title={deleteLabel}
        titleColor="danger"
        leading={<IconTile icon="trash" color="danger" />}
        trailing={null}
        onPress={onDelete}
      />
    </View>
  );
}
