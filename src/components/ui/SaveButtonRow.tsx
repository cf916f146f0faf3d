import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '@/hooks/useTranslator';

import { Button } from './Button';
import { Row } from './Row';

type Props = {
  onSave: () => void;
  onDelete?: () => void;
  /** Tells screen readers what is deleted. */
  deleteLabel?: string;
};

/** The last row of a form: Save, after Delete if the record exists. */
export function SaveButtonRow({ onSave, onDelete, deleteLabel }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <Row>
      {onDelete && (
        <Button
          label={t('common.delete')}
          accessibilityLabel={deleteLabel}
          icon="trash"
          variant="danger"
          onPress={onDelete}
        />
      )}
      <Button label={t('common.save')} onPress={onSave} style={styles.saveButton} />
    </Row>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});
