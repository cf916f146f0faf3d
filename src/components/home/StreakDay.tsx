import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { LocalDate } from '@/lib/local-date';
import { RADII } from '@/theme/metrics';

type Props = { date: LocalDate; today: LocalDate; isGoalMet: boolean };

export function StreakDay({ date, today, isGoalMet }: Props): ReactElement {
  const { t, formatWeekday, formatDate } = useTranslator();
  const { gradients } = useTheme();
  const styles = useStyles();
  const isToday = date === today;
  const day = formatDate(date, 'weekdayDayMonth');
  const resultLabel = t(isGoalMet ? 'home.dayGoalMet' : 'home.dayGoalOpen', { day });

  return (
    <View accessible role="img" aria-label={date > today ? day : resultLabel} style={styles.day}>
      {isGoalMet ? (
        <View style={styles.mark}>
          <GradientFill colors={gradients.streak} borderRadius={RADII.pill} />
          <Icon name="flame" size={14} color="onPrimary" />
        </View>
      ) : (
        <View style={[styles.mark, isToday ? styles.todayMark : styles.emptyMark]} />
      )}
      <Text variant="micro" color={isToday ? 'text' : 'textSubdued'}>
        {formatWeekday(date, 'narrow')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, gradients }) => ({
  day: { flex: 1, alignItems: 'center', gap: 2 },
  mark: {
    width: '100%',
    maxWidth: 26,
    maxHeight: 26,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  emptyMark: { backgroundColor: colors.surfaceInset },
  todayMark: { borderWidth: 2, borderStyle: 'dashed', borderColor: gradients.streak[1] },
}));
