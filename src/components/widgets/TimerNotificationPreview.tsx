import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useTimerPreview } from '@/hooks/widgets/useTimerPreview';
import { RADII, SPACE } from '@/theme/metrics';

import { PreviewText } from './PreviewText';

type Props = { width: number };

/** Android draws the timer in its standard notification layout. */
export function TimerNotificationPreview({ width }: Props): ReactElement {
  const { content, timeText, label } = useTimerPreview();
  return (
    <Row
      role="img"
      accessible
      aria-label={label}
      gap={SPACE.md}
      style={[styles.card, { width, backgroundColor: content.surfaceColor }]}
    >
      <IconTile icon="time" color={content.accentColor} size={40} />
      <View style={styles.texts}>
        <PreviewText text={content.title} size={15} weight="extraBold" color={content.textColor} />
        <PreviewText text={content.subtitle} size={13} weight="bold" color={content.subduedColor} />
      </View>
      <PreviewText text={timeText} size={15} weight="extraBold" color={content.textColor} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.sm, padding: SPACE.lg, borderRadius: RADII.card },
  texts: { flex: 1 },
});
