import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ReviewButton } from '@/components/decks/ReviewButton';
import { HeroCard } from '@/components/ui/HeroCard';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDueCount } from '@/hooks/decks/useDueCount';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

export function AiToolsHero(): ReactElement {
  const { t } = useTranslator();
  const dueCount = useDueCount();
  const mascotSize = useWindowDimensions().width < 360 ? 76 : 104;

  return (
    <HeroCard>
      <Row>
        <View style={styles.texts}>
          <Text variant="heading" color="onHero" role="heading">
            {dueCount > 0 ? t('decks.dueCards', { count: dueCount }) : t('ai.hero.title')}
          </Text>
          <Text color="onHero">{t('ai.hero.message')}</Text>
        </View>
        <Mascot pose="focus" size={mascotSize} />
      </Row>
      {dueCount > 0 && <ReviewButton label={t('decks.review.start')} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: SPACE.xs },
});
