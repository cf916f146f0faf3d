'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { WidgetPalette, WidgetTarget } from '@/lib/widgets/snapshot-types';
import type { CounterButtonContent } from '@/lib/widgets/widget-buttons';
import { RADII } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';
import { getWidgetTint } from '@/theme/widget-theme';

import { WidgetText } from './WidgetText';

export const COUNT_ACTION = 'COUNT_ANSWER';

type Props = { content: CounterButtonContent; target: WidgetTarget; palette: WidgetPalette; scale: number };

export function CounterButton({ content, target, palette, scale }: Props): ReactElement {
  const { outcome, title, label, count, color } = content;
  return (
    <FlexWidget
      clickAction={COUNT_ACTION}
      clickActionData={{ outcome, target }}
      accessibilityLabel={`${label}, ${count}`}
      style={{
        flex: 1,
        width: 0,
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.tile * scale,
        borderWidth: 1,
        borderColor: applyOpacity(color, 0.28),
        backgroundColor: getWidgetTint(palette, color),
      }}
    >
      <WidgetText text={String(count)} size={22 * scale} weight="black" color={color} />
      <WidgetText text={title} size={12 * scale} weight="extraBold" color={color} />
    </FlexWidget>
  );
}
