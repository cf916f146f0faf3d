import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { CoachActionHero } from './CoachActionHero';

const STEPS = [
  { name: 'create', icon: 'key', color: 'streak' },
  { name: 'enter', icon: 'person-add', color: 'primary' },
  { name: 'follow', icon: 'stats-chart', color: 'questions' },
] as const;

type Props = { onAddStudent: () => void };

/** The dashboard of a coach who has no students. */
export function LinkingGuide({ onAddStudent }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <View style={styles.guide}>
      <CoachActionHero
        title={t('coach.guide.title')}
        message={t('coach.guide.message')}
        pose="idle"
        action={{ label: t('coach.guide.action'), icon: 'key', onPress: onAddStudent }}
      />
      <SectionTitle title={t('coach.guide.stepsTitle')} />
      <ListCard>
        {STEPS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            title={t(`coach.guide.${name}.title`)}
            subtitle={t(`coach.guide.${name}.message`)}
            leading={<IconTile icon={icon} color={color} />}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: SPACE.md },
});
