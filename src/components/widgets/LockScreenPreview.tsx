import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { toLocalDate } from '@/lib/local-date';
import { findEntryAt } from '@/lib/widgets/snapshot-content';
import type { WidgetSnapshot } from '@/lib/widgets/snapshot-types';
import type { WidgetPlatform } from '@/services/widgets/widget-host';
import { SPACE } from '@/theme/metrics';

import { LiveActivityPreview } from './LiveActivityPreview';
import { LockWidgetsPreview } from './LockWidgetsPreview';
import { PreviewText } from './PreviewText';
import { TimerNotificationPreview } from './TimerNotificationPreview';
import { Wallpaper } from './Wallpaper';

type Props = { snapshot: WidgetSnapshot; nowMs: number; width: number; platform: WidgetPlatform };

export function LockScreenPreview({ snapshot, nowMs, width, platform }: Props): ReactElement {
  const { formatDate, formatTime } = useTranslator();
  const color = useTheme().colors.onHero;
  const entry = findEntryAt(snapshot, nowMs);
  return (
    <Wallpaper>
      <View aria-hidden style={styles.clock}>
        <PreviewText
          text={formatDate(toLocalDate(nowMs), 'weekdayDayMonth')}
          size={16}
          weight="extraBold"
          color={color}
        />
        <PreviewText text={formatTime(nowMs)} size={width * 0.2} weight="black" color={color} />
      </View>
      {platform === 'ios' && entry && <LockWidgetsPreview entry={entry} color={color} />}
      {platform === 'ios' ? <LiveActivityPreview width={width} /> : <TimerNotificationPreview width={width} />}
    </Wallpaper>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', marginTop: SPACE.md, marginBottom: -SPACE.sm },
});
