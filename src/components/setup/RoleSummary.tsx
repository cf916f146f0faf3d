import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import type { Role } from '@/lib/records';
import { SIZES, SPACE } from '@/theme/metrics';

const ROLE_TILES = {
  student: { icon: 'school', color: 'minutes' },
  coach: { icon: 'people', color: 'questions' },
} as const;

type Props = { role: Role; trailing?: ReactNode };

export function RoleSummary({ role, trailing }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <Row gap={SPACE.md}>
      <IconTile {...ROLE_TILES[role]} size={SIZES.control} />
      <View style={styles.texts}>
        <Text variant="section">{t(`setup.roles.${role}.name`)}</Text>
        <Text variant="caption" color="textSubdued">
          {t(`setup.roles.${role}.description`)}
        </Text>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
