import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BellButton } from '@/components/inbox/BellButton';
import { MessagesButton } from '@/components/messages/MessagesButton';
import { Avatar } from '@/components/ui/Avatar';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { getFirstName } from '@/lib/person-name';
import { SPACE } from '@/theme/metrics';

const NARROW_SCREEN_WIDTH = 360;

export function TodayHeader(): ReactElement {
  const { t, formatDate } = useTranslator();
  const { displayName } = useProfile();
  const today = useToday();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;

  return (
    <HeaderBar>
      <Touchable aria-label={t('home.openProfile')} onPress={() => router.navigate('/settings')}>
        <Avatar name={displayName} isCurrentUser />
      </Touchable>
      <View style={styles.texts}>
        <Text variant="caption" color="textSubdued" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {formatDate(today, 'weekdayDayMonth')}
        </Text>
        <Text
          variant={isNarrow ? 'section' : 'heading'}
          role="heading"
          numberOfLines={isNarrow ? 2 : 1}
          maxFontSizeMultiplier={1.4}
          adjustsFontSizeToFit
          style={styles.greeting}
        >
          {t('home.greeting', { name: getFirstName(displayName) })}
        </Text>
      </View>
      <MessagesButton />
      <BellButton />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, paddingLeft: SPACE.xs },
  greeting: { marginTop: -SPACE.xs },
});
