import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { toLocalDate } from '@/lib/local-date';
import type { InviteCode } from '@/services/api/generated/types.gen';
import { RADII, SPACE } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';

type Props = { inviteCode: InviteCode };

export function InviteCodeCard({ inviteCode: { code, expiresAt } }: Props): ReactElement {
  const { sharing } = useServices().adapters;
  const { t, formatDate, formatDay, formatTime } = useTranslator();
  const { showToast } = useOverlays();
  const { isDark } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const characters = Array.from(code);
  const expiryDate = toLocalDate(Date.parse(expiresAt));
  const time = formatTime(Date.parse(expiresAt));

  async function copyCode(): Promise<void> {
    await setStringAsync(code);
    showToast({ message: t('links.invite.copied') });
  }

  function shareCode(): Promise<void> {
    return sharing.shareText(t('links.invite.shareText', { code, day: formatDate(expiryDate, 'dayMonth'), time }));
  }

  return (
    <HeroCard>
      <View>
        <Text variant="heading" role="heading" color="onHero" isCentered>
          {t('links.invite.codeTitle')}
        </Text>
        <Text variant="caption" color="onHero" isCentered>
          {t('links.invite.instruction')}
        </Text>
      </View>
      <Row accessible role="img" aria-label={t('links.invite.codeLabel', { code: characters.join(' ') })} gap={6}>
        {characters.map((character, index) => (
          <View key={index} style={styles.character}>
            <Text variant="display" color="onHero" allowFontScaling={false}>
              {character}
            </Text>
          </View>
        ))}
      </Row>
      <Row style={styles.expiry}>
        <Tag icon="time" color="onHero" label={t('links.invite.expiry', { day: formatDay(expiryDate, today), time })} />
      </Row>
      <Row style={styles.actions}>
        <Button label={t('links.invite.copy')} icon="copy" variant="surface" onPress={copyCode} style={styles.action} />
        <Button
          label={t('links.invite.share')}
          icon="share-social"
          variant={isDark ? 'primary' : 'surface'}
          onPress={shareCode}
          style={styles.action}
        />
      </Row>
    </HeroCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  character: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: applyOpacity(colors.onHero, 0.25),
    backgroundColor: applyOpacity(colors.scrim, 0.28),
  },
  expiry: { justifyContent: 'center' },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '45%' },
}));
