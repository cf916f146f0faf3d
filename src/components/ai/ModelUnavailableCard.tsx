import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

const CAUSES = [
  { cause: 'unsupported', icon: 'phone-portrait', color: 'primary' },
  { cause: 'downloading', icon: 'cloud-download', color: 'questions' },
  { cause: 'disabled', icon: 'toggle', color: 'streak' },
] as const;

/** Lists every cause that the platform allows, because the library does not report which one applies. */
export function ModelUnavailableCard(): ReactElement {
  const { t } = useTranslator();
  const isAndroid = Platform.OS === 'android';
  const causes = CAUSES.filter(({ cause }) => !isAndroid || cause === 'unsupported');
  return (
    <Card style={styles.card}>
      <Text variant="section" role="heading">
        {t('ai.unavailable.title')}
      </Text>
      <Text color="textSubdued">{t('ai.unavailable.message')}</Text>
      {!isAndroid && <Text color="textSubdued">{t('ai.unavailable.possibleCauses')}</Text>}
      <View>
        {causes.map(({ cause, icon, color }) => (
          <ListRow
            key={cause}
            title={t(`ai.unavailable.${cause}.title`)}
            subtitle={t(`ai.unavailable.${cause}.remedy`)}
            leading={<IconTile icon={icon} color={color} />}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingBottom: SPACE.sm },
});
