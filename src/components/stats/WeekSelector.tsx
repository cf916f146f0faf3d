import { useMemo, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import { DAYS_PER_WEEK, getWeekStart, shiftDate, type LocalDate } from '@/lib/local-date';
import { getFirstStudyDate } from '@/lib/stats/lifetime-stats';
import type { StudyHistory } from '@/lib/streak';
import { formatWeekRange } from '@/services/stats/stats-labels';
import { RADII, SIZES } from '@/theme/metrics';

type Props = {
  weekStart: LocalDate;
  history: StudyHistory;
  today: LocalDate;
  onChange: (weekStart: LocalDate) => void;
};

/** Steps between the first week of `history` and the current one. A tap on the dates returns to the current week. */
export function WeekSelector({ weekStart, history, today, onChange }: Props): ReactElement {
  const translator = useTranslator();
  const styles = useStyles();
  const firstDate = useMemo(() => getFirstStudyDate(history, today), [history, today]);
  const { t } = translator;
  const currentWeekStart = getWeekStart(today);

  return (
    <Row gap={0} style={styles.selector}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={t('stats.week.previous')}
        isDisabled={weekStart <= firstDate}
        onPress={() => onChange(shiftDate(weekStart, -DAYS_PER_WEEK))}
      />
      <Touchable
        accessibilityHint={t('stats.week.returnHint')}
        onPress={() => onChange(currentWeekStart)}
        style={styles.dates}
      >
        <Text variant="control" isCentered aria-live="polite" maxFontSizeMultiplier={1.2} style={styles.label}>
          {formatWeekRange(translator, weekStart)}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={t('stats.week.next')}
        isDisabled={weekStart >= currentWeekStart}
        onPress={() => onChange(shiftDate(weekStart, DAYS_PER_WEEK))}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  selector: {
    justifyContent: 'space-between',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dates: { flexShrink: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  label: { marginHorizontal: -6 },
}));
