import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MascotHero } from '@/components/setup/MascotHero';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

const PRIVACY_SECTIONS = [
  { name: 'device', icon: 'phone-portrait', color: 'primary' },
  { name: 'server', icon: 'cloud', color: 'questions' },
  { name: 'coach', icon: 'people', color: 'streak' },
  { name: 'ai', icon: 'sparkles', color: 'success' },
  { name: 'deletion', icon: 'trash', color: 'minutes' },
] as const;

export function PrivacyView(): ReactElement {
  const { t } = useTranslator();
  const goBack = useGoBack();
  return (
    <ScreenScroll>
      <MascotHero title={t('settings.privacy.headline')} message={t('settings.privacy.promise')} pose="idle" />
      {PRIVACY_SECTIONS.map(({ name, icon, color }) => (
        <Card key={name}>
          <Row gap={SPACE.md}>
            <IconTile icon={icon} color={color} />
            <Text variant="section" role="heading" style={styles.title}>
              {t(`settings.privacy.${name}.title`)}
            </Text>
          </Row>
          <Text color="textSubdued">{t(`settings.privacy.${name}.body`)}</Text>
        </Card>
      ))}
      <Button label={t('common.done')} variant="surface" onPress={goBack} />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
