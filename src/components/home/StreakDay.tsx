import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { LocalDate } from '@/lib/local-date';

const MARK_SIZE = 26;

type Props = { date: LocalDate; isToday: boolean; isGoalMet: boolean };

export function StreakDay({ date, isToday, isGoalMet }: Props): ReactElement {
  const { t, formatWeekday, formatDate } = useTranslator();
  const { gradients } = useTheme();
  const styles = useStyles();
  const label = t(isGoalMet ? 'home.dayGoalMet' : 'home.dayGoalOpen', { day: formatDate(date, 'weekdayDayMonth') });

  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      {isGoalMet ? (
        <View style={styles.mark}>
          <GradientFill colors={gradients.streak} borderRadius={MARK_SIZE / 2} />
          <Icon name="flame" size={16} color="onPrimary" />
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
  day: { alignItems: 'center', gap: 2 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARK_SIZE / 2,
  },
  emptyMark: { backgroundColor: colors.surfaceInset },
  todayMark: { borderWidth: 2, borderStyle: 'dashed', borderColor: gradients.streak[1] },
}));
