import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { HeroCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/hooks/useStyles';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import type { Translator } from '@/i18n/translator';
import { getWeekFigures } from '@/lib/coach/recent-days';
import { toLocalDate, type LocalDate } from '@/lib/local-date';
import type { StudentOverview } from '@/services/api/generated/types.gen';
import { formatExamCountdown } from '@/services/curriculum/countdown-label';
import { formatCompactDuration } from '@/services/stats/stats-labels';
import { RADII, SPACE } from '@/theme/metrics';

type Props = { student: StudentOverview };

function formatLastSync({ t, formatDay, formatTime }: Translator, syncedAt: string | null, today: LocalDate): string {
  if (syncedAt === null) return t('coach.detail.neverSynced');
  const syncedAtMs = Date.parse(syncedAt);
  return t('coach.detail.lastSync', { day: formatDay(toLocalDate(syncedAtMs), today), time: formatTime(syncedAtMs) });
}

export function LinkedStudentHero({ student }: Props): ReactElement {
  const translator = useTranslator();
  const styles = useStyles();
  const today = useToday();
  const { t, formatNumber } = translator;
  const { examTrack, examField } = student;
  const week = getWeekFigures(student);

  return (
    <HeroCard>
      <Row gap={SPACE.md}>
        <View style={styles.avatar}>
          <Avatar name={student.displayName} size={52} />
        </View>
        <View style={styles.texts}>
          <Text variant="button" color="onHero">
            {formatExamCountdown(t, student, student.today) ?? t(`common.examTracks.${examTrack}`)}
          </Text>
          {examTrack === 'YKS' && examField && (
            <Text variant="caption" color="onHero">
              {t(`subjects.starter.lists.${examField}`)}
            </Text>
          )}
          <Text variant="caption" color="onHero">
            {formatLastSync(translator, student.lastSyncedAt, today)}
          </Text>
        </View>
      </Row>
      <Row>
        <StatTile isOnHero label={t('stats.week.current')} value={formatCompactDuration(translator, week.minutes)} />
        <StatTile isOnHero label={t('home.questions')} value={formatNumber(week.questionCount)} />
        <StatTile isOnHero label={t('coach.detail.streak')} value={formatNumber(student.streak)} />
      </Row>
    </HeroCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  avatar: { borderRadius: RADII.pill, backgroundColor: colors.surface },
  texts: { flex: 1 },
}));
