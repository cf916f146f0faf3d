import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/ui/Mascot';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { CodeForm } from './CodeForm';

type Props = { email: string };

export function CodeView({ email }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <ScreenScroll>
      <View style={styles.introduction}>
        <Mascot pose="idle" size={112} />
        <Text variant="title" role="heading" isCentered>
          {t('auth.code.title')}
        </Text>
        <Text color="textSubdued" isCentered>
          {t('auth.code.sentTo')}
        </Text>
        <Text variant="label" isCentered style={styles.email}>
          {email}
        </Text>
      </View>
      <CodeForm email={email} />
      <Text variant="caption" color="textSubdued" isCentered>
        {t('auth.code.hint')}
      </Text>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  email: { alignSelf: 'stretch' },
  introduction: { alignItems: 'center', paddingBottom: SPACE.sm },
});
