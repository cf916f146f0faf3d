import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SubjectTile } from '@/components/study/SubjectTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import type { FocusSession } from '@/lib/records';
import { getMinutes } from '@/lib/study-totals';
import { RADII, SPACE } from '@/theme/metrics';

import { SessionTags } from './SessionTags';

type Props = { session: FocusSession; onPress: () => void };

export function SessionRow({ session, onPress }: Props): ReactElement {
  const { t, formatTime, formatDuration } = useTranslator();
  const styles = useStyles();
  const { subject, topic } = useTargetDetails(session);
  const minutes = getMinutes(session);

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={styles.rail}>
        <SubjectTile subject={subject} />
        <View style={styles.line} />
      </View>
      <View style={styles.content}>
        <View>
          <Row>
            <Text variant="tag" color="textSubdued" style={styles.timeRange}>
              {`${formatTime(Date.parse(session.startedAt))} – ${formatTime(Date.parse(session.endedAt))}`}
            </Text>
            <Text variant="label" color="minutes" maxFontSizeMultiplier={1.3}>
              {minutes > 0 ? formatDuration(minutes) : t('history.seconds', { count: session.workSeconds })}
            </Text>
          </Row>
          <Text variant="label" numberOfLines={2}>
            {subject?.name}
          </Text>
          {topic && (
            <Text variant="caption" color="textSubdued" numberOfLines={2}>
              {topic.name}
            </Text>
          )}
        </View>
        <SessionTags session={session} />
        {session.note !== '' && (
          <Text variant="caption" style={styles.note}>
            {session.note}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.md },
  rail: { alignItems: 'center', gap: SPACE.xs },
  line: { flex: 1, width: 2, borderRadius: RADII.pill, backgroundColor: colors.border },
  content: { flex: 1, gap: 6 },
  timeRange: { flex: 1 },
  note: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceInset,
  },
}));
