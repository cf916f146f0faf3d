import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/ui/TabHeader';
import { useTranslator } from '@/hooks/useTranslator';
import type { LocalDate } from '@/lib/local-date';
import type { StatsSource } from '@/lib/stats/lifetime-stats';

import { WeekSelector } from './WeekSelector';

type Props = { source: StatsSource; weekStart: LocalDate; onChangeWeek: (weekStart: LocalDate) => void };

export function StatsHeader({ source: { history, today }, weekStart, onChangeWeek }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <TabHeader
      title={t('common.tabs.stats')}
      actions={
        <View style={styles.selector}>
          <WeekSelector weekStart={weekStart} history={history} today={today} onChange={onChangeWeek} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // A fixed width keeps the arrows in position across repeated taps, whatever the length of the dates.
  selector: { width: 188, maxWidth: '55%' },
});
