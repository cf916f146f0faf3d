import { useState, type ReactElement } from 'react';

import { AddStudentSheet } from '@/components/coach/AddStudentSheet';
import { StudentSearchHeader } from '@/components/coach/StudentSearchHeader';
import { ThreadListView } from '@/components/messages/ThreadListView';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function CoachMessagesRoute(): ReactElement {
  const { t } = useTranslator();
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen>
      <StudentSearchHeader
        title={t('common.tabs.messages')}
        searchQuery={searchQuery}
        onChangeSearch={setSearchQuery}
      />
      <ThreadListView
        searchQuery={searchQuery ?? ''}
        emptyAction={{ label: t('coach.link.title'), icon: 'person-add', onPress: () => setIsAdding(true) }}
      />
      {isAdding && <AddStudentSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
