import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceCard } from '@/components/setup/ChoiceCard';
import { Checkmark } from '@/components/ui/Checkmark';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ThemeContext } from '@/context/appearance-context';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { setAppearance } from '@/services/account/appearance';
import { SPACE } from '@/theme/metrics';
import { THEMES } from '@/theme/themes';

import { ThemePreview } from './ThemePreview';

export function ThemeCards(): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const currentTheme = useTheme();

  return (
    <View role="radiogroup" aria-label={t('settings.theme.title')} style={styles.cards}>
      {Object.values(THEMES).map((theme) => (
        <ChoiceCard
          key={theme.name}
          label={t(`settings.theme.${theme.name}`)}
          isSelected={theme === currentTheme}
          onSelect={() => setAppearance(services, { theme: theme.name })}
          style={styles.card}
        >
          <ThemeContext value={theme}>
            <ThemePreview />
          </ThemeContext>
          <Row style={styles.caption}>
            <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.name}>
              {t(`settings.theme.${theme.name}`)}
            </Text>
            <Checkmark shape="circle" isChecked={theme === currentTheme} />
          </Row>
        </ChoiceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: SPACE.md },
  card: { flex: 1, padding: SPACE.xs },
  caption: { padding: SPACE.sm },
  name: { flex: 1 },
});
