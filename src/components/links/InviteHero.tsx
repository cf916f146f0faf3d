import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { InviteCode } from '@/services/api/generated/types.gen';
import { SPACE } from '@/theme/metrics';

import { InviteCodeCard } from './InviteCodeCard';

type Props = { inviteCode: InviteCode | null; hasCoach: boolean; isCreating: boolean; onCreate: () => void };

/** Shows the live code, or invites the student to create one. */
export function InviteHero({ inviteCode, hasCoach, isCreating, onCreate }: Props): ReactElement {
  const { t } = useTranslator();
  const { isDark } = useTheme();

  if (inviteCode) {
    return (
      <View>
        <InviteCodeCard inviteCode={inviteCode} />
        <Button
          label={t('links.invite.replace')}
          icon="refresh"
          variant="plain"
          isCompact
          isLoading={isCreating}
          onPress={onCreate}
          style={styles.replaceButton}
        />
      </View>
    );
  }

  return (
    <HeroCard>
      <Row>
        <View style={styles.texts}>
          <Text variant="heading" role="heading" color="onHero">
            {t(hasCoach ? 'links.invite.additionalTitle' : 'links.invite.title')}
          </Text>
          <Text variant="caption" color="onHero">
            {t('links.invite.message')}
          </Text>
        </View>
        <Mascot pose="idle" size={92} />
      </Row>
      <Button
        label={t('links.invite.create')}
        icon="key"
        variant={isDark ? 'primary' : 'surface'}
        isLoading={isCreating}
        onPress={onCreate}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: SPACE.xs },
  replaceButton: { marginBottom: -SPACE.sm },
});
