import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccountEmail } from '@/hooks/settings/useAccountEmail';
import { useProfile } from '@/hooks/useProfile';
import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { RADII, SPACE } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';

import { LifetimeTiles } from './LifetimeTiles';
import { NameSheet } from './NameSheet';

const MAX_HEADING_NAME_LENGTH = 20;

export function ProfileHero(): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  const { displayName, role } = useProfile();
  const email = useAccountEmail();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);

  return (
    <HeroCard>
      <Touchable
        aria-label={`${t('settings.hero.editName')}: ${joinDetails([displayName, email])}`}
        onPress={() => setIsNameSheetOpen(true)}
        style={styles.identity}
      >
        <View style={styles.avatarRing}>
          <Avatar name={displayName} size={60} isCurrentUser />
          <View style={styles.editBadge}>
            <Icon name="pencil" size={13} color="primary" />
          </View>
        </View>
        <View style={styles.texts}>
          <Row>
            <Tag color="onHero" label={t(`setup.roles.${role}.name`)} />
          </Row>
          <Text variant={displayName.length > MAX_HEADING_NAME_LENGTH ? 'button' : 'heading'} color="onHero">
            {displayName}
          </Text>
          <Text variant="caption" color="onHero" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        </View>
      </Touchable>
      {role === 'student' && <LifetimeTiles />}
      {isNameSheetOpen && <NameSheet onClose={() => setIsNameSheetOpen(false)} />}
    </HeroCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  avatarRing: { padding: 3, borderRadius: RADII.pill, borderWidth: 2, borderColor: applyOpacity(colors.onHero, 0.7) },
  editBadge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
