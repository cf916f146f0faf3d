import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientFill } from '@/components/ui/GradientFill';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { DeliveryStatus, ThreadItem } from '@/lib/messages/thread-items';
import { SPACE } from '@/theme/metrics';

const STATUS_ICONS: Record<DeliveryStatus, IconName> = {
  sending: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
};

type Props = { item: ThreadItem };

export function MessageBubble({ item: { body, sentAtMs, status } }: Props): ReactElement {
  const { t, formatTime } = useTranslator();
  const { gradients } = useTheme();
  const styles = useStyles();
  const isOwn = status !== null;
  const timeLabel = sentAtMs === null ? null : formatTime(sentAtMs);

  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails([isOwn && t('messages.you'), body, timeLabel, isOwn && t(`messages.status.${status}`)])}
      style={[styles.bubble, isOwn ? styles.ownBubble : styles.partnerBubble]}
    >
      {isOwn && <GradientFill colors={gradients.button} borderRadius={0} />}
      <Text selectable color={isOwn ? 'onPrimary' : 'text'} style={styles.body}>
        {body}
      </Text>
      <Row gap={SPACE.xs} style={styles.footer}>
        <Text variant="micro" color={isOwn ? 'onPrimary' : 'textSubdued'}>
          {timeLabel}
        </Text>
        {isOwn && <Icon name={STATUS_ICONS[status]} size={15} color="onPrimary" />}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The footer follows a short body on its line, and wraps below a long one.
  bubble: {
    maxWidth: '84%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACE.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    overflow: 'hidden',
    borderRadius: 20,
  },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: 6, backgroundColor: colors.primary },
  partnerBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  body: { maxWidth: '100%', fontSize: 16 },
  footer: { marginLeft: 'auto' },
}));
