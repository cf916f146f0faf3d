import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkmark } from '@/components/ui/Checkmark';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { ExamTrack } from '@/lib/records';
import { zProfile } from '@/services/api/generated/zod.gen';
import { SPACE } from '@/theme/metrics';

import { ChoiceCard } from './ChoiceCard';

const TRACK_TILES = {
  YKS: { icon: 'school', color: 'minutes' },
  LGS: { icon: 'ribbon', color: 'questions' },
  School: { icon: 'book', color: 'streak' },
  General: { icon: 'leaf', color: 'success' },
} as const;

type Props = { value: ExamTrack; onChange: (value: ExamTrack) => void };

export function TrackCards({ value, onChange }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <View role="radiogroup" aria-label={t('setup.examTrack')} style={styles.grid}>
      {zProfile.shape.examTrack.options.map((track) => {
        const name = t(`common.examTracks.${track}`);
        const description = t(`setup.trackDescriptions.${track}`);
        return (
          <ChoiceCard
            key={track}
            label={joinDetails([name, description])}
            isSelected={track === value}
            onSelect={() => onChange(track)}
            style={styles.card}
          >
            <View style={styles.symbols}>
              <IconTile {...TRACK_TILES[track]} />
              <Checkmark shape="circle" isChecked={track === value} />
            </View>
            <Text variant="value">{name}</Text>
            <Text variant="caption" color="textSubdued">
              {description}
            </Text>
          </ChoiceCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  card: { flexGrow: 1, flexBasis: '40%' },
  symbols: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACE.sm },
});
