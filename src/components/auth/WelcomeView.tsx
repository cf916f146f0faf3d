import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ProgressRing } from '@/components/ui/charts/ProgressRing';
import { Mascot } from '@/components/ui/Mascot';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { EmailForm } from './EmailForm';
import { LanguageSwitch } from './LanguageSwitch';

export function WelcomeView(): ReactElement {
  const { t } = useTranslator();
  const { gradients } = useTheme();
  const ringSize = useWindowDimensions().height > 740 ? 220 : 124;

  return (
    <ScreenScroll>
      <View style={styles.languageSwitch}>
        <LanguageSwitch />
      </View>
      <View style={styles.content}>
        <View style={styles.brand}>
          <ProgressRing progress={0.72} size={ringSize} strokeWidth={ringSize / 18} gradient={gradients.button}>
            <Mascot pose="idle" size={ringSize * 0.73} />
          </ProgressRing>
          <Text variant="timer" role="heading" style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text variant="input" color="textSubdued" isCentered>
            {t('auth.tagline')}
          </Text>
        </View>
        <EmailForm />
      </View>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  languageSwitch: { minWidth: 200, alignSelf: 'flex-end', marginTop: SPACE.sm },
  content: { flexGrow: 1, justifyContent: 'center', gap: 28, paddingBottom: SPACE.xxl },
  brand: { alignItems: 'center' },
  name: { marginTop: SPACE.sm, fontSize: 46, letterSpacing: -1 },
});
