import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { FloatingTabBar } from '@/components/ui/FloatingTabBar';
import type { TabItem } from '@/components/ui/TabButton';
import { useUnreadMessageCount } from '@/hooks/messages/useUnreadMessageCount';
import { useTranslator } from '@/hooks/useTranslator';

export default function CoachTabsLayout(): ReactElement {
  const { t } = useTranslator();
  const unreadCount = useUnreadMessageCount();
  const tabs: TabItem[] = [
    { routeName: 'students', label: t('common.tabs.students'), icon: 'people-outline', selectedIcon: 'people' },
    { routeName: 'tasks', label: t('common.tabs.tasks'), icon: 'clipboard-outline', selectedIcon: 'clipboard' },
    {
      routeName: 'messages',
      label: t('common.tabs.messages'),
      icon: 'chatbubbles-outline',
      selectedIcon: 'chatbubbles',
      badgeCount: unreadCount,
    },
    { routeName: 'profile', label: t('common.tabs.profile'), icon: 'person-outline', selectedIcon: 'person' },
  ];

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} tabs={tabs} />}>
      <Tabs.Screen name="students" />
      <Tabs.Screen name="tasks" />
      <Tabs.Screen name="messages" />
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
