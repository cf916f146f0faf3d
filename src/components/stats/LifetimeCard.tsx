import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TotalsTiles } from '@/components/subjects/TotalsTiles';
import { HeroCard } from '@/components/ui/HeroCard';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import type { LifetimeStats } from '@/lib/stats/lifetime-stats';

type Props = { lifetime: LifetimeStats };

export function LifetimeCard({ lifetime: { totals, studyDayCount, goalDayCount } }: Props): ReactElement {
  const { t } = useTranslator();

  return (
    <HeroCard>
      <Row>
        <View style={styles.texts}>
          <Text variant="caption" color="onHero" role="heading">
            {t('stats.lifetime.title')}
          </Text>
          <Text variant="heading" color="onHero">
            {t('stats.lifetime.studyDays', { count: studyDayCount })}
          </Text>
          {goalDayCount > 0 && (
            <Text variant="caption" color="onHero">
              {t('stats.lifetime.goalDays', { count: goalDayCount })}
            </Text>
          )}
        </View>
        <Mascot pose="success" size={76} />
      </Row>
      <TotalsTiles totals={totals} isOnHero />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
