import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CalendarHeatmap, type HeatmapDay } from '@/components/ui/charts/CalendarHeatmap';
import { HeatmapCell } from '@/components/ui/charts/HeatmapCell';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { listWeekDates, type LocalDate } from '@/lib/local-date';
import { getDayOfMonth, getGoalLevel, getMonthStart, listMonthWeeks, shiftMonth } from '@/lib/stats/goal-calendar';
import { getFirstStudyDate } from '@/lib/stats/lifetime-stats';
import type { StudyHistory } from '@/lib/streak';
import { SPACE } from '@/theme/metrics';

/** Indexed by `GoalLevel`. */
const LEVEL_NAMES = ['none', 'started', 'half', 'met'] as const;
const LEGEND_LEVELS = [1, 2, 3] as const;
const SWATCH_SIZE = 14;

type Props = { history: StudyHistory; today: LocalDate };

export function GoalCalendarSection({ history, today }: Props): ReactElement {
  const { t, formatDate, formatWeekday } = useTranslator();
  const [monthOffset, setMonthOffset] = useState(0);
  const firstDate = useMemo(() => getFirstStudyDate(history, today), [history, today]);
  const monthStart = shiftMonth(getMonthStart(today), monthOffset);

  function toHeatmapDay(date: LocalDate | null): HeatmapDay | null {
    if (date === null) return null;
    const level = getGoalLevel(history, date);
    const levelText = date <= today && t(`stats.calendar.levels.${LEVEL_NAMES[level]}`);
    return {
      label: String(getDayOfMonth(date)),
      accessibilityLabel: joinDetails([formatDate(date, 'dayMonth'), levelText]),
      level,
      isOutlined: date === today,
    };
  }

  return (
    <>
      <SectionTitle title={t('stats.calendar.title')} />
      <Card>
        <Row>
          <IconButton
            icon="chevron-back"
            variant="inset"
            label={t('stats.calendar.previous')}
            isDisabled={monthStart <= firstDate}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <Text variant="label" isCentered aria-live="polite" style={styles.month}>
            {formatDate(monthStart, 'monthYear')}
          </Text>
          <IconButton
            icon="chevron-forward"
            variant="inset"
            label={t('stats.calendar.next')}
            isDisabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </Row>
        <CalendarHeatmap
          columnLabels={listWeekDates(today).map((date) => formatWeekday(date, 'short'))}
          weeks={listMonthWeeks(monthStart).map((dates) => dates.map(toHeatmapDay))}
        />
        <View aria-hidden style={styles.legend}>
          {LEGEND_LEVELS.map((level) => (
            <Row key={level} gap={SPACE.xs}>
              <View style={styles.swatch}>
                <HeatmapCell level={level} height={SWATCH_SIZE} />
              </View>
              <Text variant="tag" color="textSubdued">
                {t(`stats.calendar.levels.${LEVEL_NAMES[level]}`)}
              </Text>
            </Row>
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.md, rowGap: SPACE.xs },
  swatch: { width: SWATCH_SIZE },
});
