import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TimerBar } from '@/components/timer/TimerBar';
import { FloatingTabBar } from '@/components/ui/FloatingTabBar';
import type { TabItem } from '@/components/ui/TabButton';
import { useTranslator } from '@/hooks/useTranslator';

export default function StudentTabsLayout(): ReactElement {
  const { t } = useTranslator();
  const tabs: TabItem[] = [
    { routeName: 'today', label: t('common.tabs.today'), icon: 'home-outline', selectedIcon: 'home' },
    {
      routeName: 'questions',
      label: t('common.tabs.questions'),
      icon: 'checkmark-done-circle-outline',
      selectedIcon: 'checkmark-done-circle',
    },
    { routeName: 'focus', label: t('common.tabs.focus'), icon: 'timer-outline', selectedIcon: 'timer' },
    { routeName: 'subjects', label: t('common.tabs.subjects'), icon: 'library-outline', selectedIcon: 'library' },
    { routeName: 'stats', label: t('common.tabs.stats'), icon: 'stats-chart-outline', selectedIcon: 'stats-chart' },
  ];

  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => (
        <FloatingTabBar
          {...props}
          tabs={tabs}
          accessory={props.state.routeNames[props.state.index] !== 'focus' && <TimerBar />}
        />
      )}
    >
      <Tabs.Screen name="today" />
      <Tabs.Screen name="questions" />
      <Tabs.Screen name="focus" />
      <Tabs.Screen name="subjects" />
      <Tabs.Screen name="stats" />
    </Tabs>
  );
}
