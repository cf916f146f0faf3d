import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDeckTarget } from '@/hooks/decks/useDeckTarget';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useRecord } from '@/hooks/useRecord';
import { useTheme } from '@/hooks/useTheme';
import { toSubjectIcon } from '@/lib/subject-style';
import { RADII, SPACE } from '@/theme/metrics';
import { applyOpacity, getSubjectColor } from '@/theme/themes';

type Props = { deckId: string };

/** Names a deck's subject and topic in the subject's color, or the deck itself if it has no topic. */
export function DeckTag({ deckId }: Props): ReactElement {
  const theme = useTheme();
  const deck = useRecord('decks', deckId);
  const { subject, label } = useTargetDetails(useDeckTarget(deck));
  const color = subject ? getSubjectColor(theme, subject.colorIndex) : theme.colors.primary;
  return (
    <Row gap={6} style={[styles.tag, { backgroundColor: applyOpacity(color, 0.14) }]}>
      <Icon name={subject ? toSubjectIcon(subject.iconName) : 'albums'} size={14} color={color} />
      <Text variant="tag" numberOfLines={1} style={styles.label}>
        {subject ? label : deck?.title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: SPACE.xs, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
