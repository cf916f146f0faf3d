import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/ui/Mascot';
import type { WidgetSnapshot } from '@/lib/widgets/snapshot-types';
import { getMessageLayout, type WidgetLayout } from '@/lib/widgets/widget-layout';

import { PreviewSurface } from './PreviewSurface';
import { PreviewText } from './PreviewText';

type Props = { snapshot: WidgetSnapshot; layout: WidgetLayout };

export function MessagePreview({ snapshot: { palette, message }, layout }: Props): ReactElement {
  const { flexDirection, gap, mascotSize, titleSize, bodySize } = getMessageLayout(layout);
  const isCentered = !layout.isWide;
  return (
    <PreviewSurface
      label={`${message.title}, ${message.body}`}
      color={palette.surface}
      layout={layout}
      style={[styles.content, { flexDirection, gap }]}
    >
      <Mascot pose="idle" size={mascotSize} />
      <View style={styles.texts}>
        <PreviewText
          text={message.title}
          size={titleSize}
          weight="black"
          color={palette.text}
          isCentered={isCentered}
        />
        <PreviewText
          text={message.body}
          size={bodySize}
          weight="bold"
          color={palette.textSubdued}
          maxLines={3}
          isCentered={isCentered}
        />
      </View>
    </PreviewSurface>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  texts: { flexShrink: 1 },
});
