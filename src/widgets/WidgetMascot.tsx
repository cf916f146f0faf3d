'use no memo';

import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

import { createMascotSvg, type MascotPose } from '@/theme/mascot-svg';

type Props = { pose: MascotPose; size: number };

export function WidgetMascot({ pose, size }: Props): ReactElement {
  return <SvgWidget svg={createMascotSvg(pose, 'body')} style={{ width: size, height: size }} />;
}
