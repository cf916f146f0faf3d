import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/hooks/useStyles';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import type { ThreadItem } from '@/lib/messages/thread-items';
import { RADII, SPACE } from '@/theme/metrics';

import { MessageBubble } from './MessageBubble';

type Props = { item: ThreadItem; onRetry: (messageId: string) => void; onDiscard: (messageId: string) => void };

/** A message with its day separator above it and, after a failed send, its actions below it. */
export function MessageItem({ item, onRetry, onDiscard }: Props): ReactElement {
  const { t, formatDay } = useTranslator();
  const styles = useStyles();
  const today = useToday();

  return (
    <View style={item.isFirstOfGroup ? styles.firstOfGroup : styles.withinGroup}>
      {item.isFirstOfDay && (
        <View style={styles.separator}>
          <Text variant="tag" role="heading" color="textSubdued">
            {formatDay(item.date, today)}
          </Text>
        </View>
      )}
      <MessageBubble item={item} />
      {item.status === 'failed' && (
        <Row gap={0} style={styles.failure}>
          <FieldError message={t('messages.status.failed')} />
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            variant="plain"
            color="textSubdued"
            onPress={() => onDiscard(item.id)}
          />
          <Button label={t('messages.resend')} variant="link" isCompact onPress={() => onRetry(item.id)} />
        </Row>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  firstOfGroup: { paddingTop: SPACE.md },
  withinGroup: { paddingTop: 3 },
  separator: {
    alignSelf: 'center',
    marginBottom: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  failure: { flexWrap: 'wrap', justifyContent: 'flex-end' },
}));
