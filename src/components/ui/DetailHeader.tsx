import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { useTranslator } from '@/hooks/useTranslator';
import { SIZES } from '@/theme/metrics';

import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = { title: string; action?: ReactNode };

/** The header of a pushed screen: a back button, the title and at most one icon button. */
export function DetailHeader({ title, action }: Props): ReactElement {
  const { t } = useTranslator();
  const goBack = useGoBack();
  return (
    <HeaderBar>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      <Text
        variant="section"
        role="heading"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { minWidth: SIZES.touchTarget },
});
