import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { createMascotSvg, type MascotPose } from '@/theme/mascot-svg';

type Props = { pose: MascotPose; size: number };

export function Mascot({ pose, size }: Props): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <SvgXml xml={createMascotSvg(pose, gradientId)} width={size} height={size} />
    </View>
  );
}
