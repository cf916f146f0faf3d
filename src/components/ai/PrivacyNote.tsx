import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

export function PrivacyNote(): ReactElement {
  const { t } = useTranslator();
  return (
    <Row gap={SPACE.md} style={styles.note}>
      <Icon name="shield-checkmark" color="success" />
      <Text variant="caption" color="textSubdued" style={styles.text}>
        {t('ai.privacy')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACE.sm },
  text: { flex: 1 },
});
