import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACE } from '@/theme/metrics';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

type Props = { message: string | undefined };

export function FieldError({ message }: Props): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap={SPACE.xs}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="caption" color="danger" role="alert" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1 },
});
