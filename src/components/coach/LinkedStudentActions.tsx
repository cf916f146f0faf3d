import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/hooks/useTranslator';

type Props = { linkId: string; onAssign: () => void };

export function LinkedStudentActions({ linkId, onAssign }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <Row style={styles.actions}>
      <Button label={t('coach.assign.action')} icon="add-circle" onPress={onAssign} style={styles.action} />
      <Button
        label={t('coach.detail.message')}
        icon="chatbubble-ellipses"
        variant="surface"
        onPress={() => router.navigate(`/messages/${linkId}`)}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
