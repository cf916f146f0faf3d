import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { ExamTrack } from '@/lib/records';
import { zProfile } from '@/services/api/generated/zod.gen';
import { SPACE } from '@/theme/metrics';

import { ChoiceCard } from './ChoiceCard';
import { SelectionBadge } from './SelectionBadge';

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
            <Row style={styles.heading}>
              <IconTile {...TRACK_TILES[track]} size={40} />
              <Text variant="value">{name}</Text>
            </Row>
            <Text variant="caption" color="textSubdued">
              {description}
            </Text>
            {track === value && <SelectionBadge />}
          </ChoiceCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  card: { flexGrow: 1, flexBasis: '40%', gap: 6 },
  heading: { flexWrap: 'wrap' },
});
