'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { LinkButtonContent } from '@/lib/widgets/widget-buttons';
import { RADII } from '@/theme/metrics';

import { WidgetIcon } from './WidgetIcon';
import { WidgetText } from './WidgetText';

type Props = { content: LinkButtonContent; scale: number };

export function LinkButton({ content, scale }: Props): ReactElement {
  const { uri, icon, title, label, color, fill } = content;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri }}
      accessibilityLabel={label}
      style={{
        flex: 1,
        width: 0,
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        flexGap: 4 * scale,
        borderRadius: RADII.tile * scale,
        backgroundGradient: { from: fill[0], to: fill[1], orientation: 'LEFT_RIGHT' },
      }}
    >
      <WidgetIcon name={icon} size={13 * scale} color={color} />
      <WidgetText text={title} size={14 * scale} weight="extraBold" color={color} />
    </FlexWidget>
  );
}
