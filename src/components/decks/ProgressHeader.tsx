import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinearProgress } from '@/components/ui/charts/LinearProgress';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

type Props = { position: number; total: number; action?: ReactNode };

/** The header of a review or a quiz. `position` counts from 1. */
export function ProgressHeader({ position, total, action }: Props): ReactElement {
  const { t, formatNumber } = useTranslator();
  const goBack = useGoBack();
  return (
    <HeaderBar>
      <IconButton icon="close" label={t('common.close')} onPress={goBack} />
      <View style={styles.bar}>
        <LinearProgress progress={position / total} height={10} />
      </View>
      <Text
        variant="label"
        role="heading"
        aria-label={t('decks.review.position', { position, total })}
        maxFontSizeMultiplier={1.4}
      >
        {formatNumber(position)} / {formatNumber(total)}
      </Text>
      {action}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, paddingHorizontal: SPACE.xs },
});
