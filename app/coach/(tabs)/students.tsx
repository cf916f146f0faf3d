import { useState, type ReactElement } from 'react';

import { AddStudentSheet } from '@/components/coach/AddStudentSheet';
import { CoachDashboardView } from '@/components/coach/CoachDashboardView';
import { StudentSearchHeader } from '@/components/coach/StudentSearchHeader';
import { BellButton } from '@/components/inbox/BellButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function CoachStudentsRoute(): ReactElement {
  const { t } = useTranslator();
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen>
      <StudentSearchHeader
        title={t('common.tabs.students')}
        searchQuery={searchQuery}
        onChangeSearch={setSearchQuery}
        actions={
          <>
            <IconButton icon="person-add-outline" label={t('coach.link.title')} onPress={() => setIsAdding(true)} />
            <BellButton />
          </>
        }
      />
      <CoachDashboardView searchQuery={searchQuery} onAddStudent={() => setIsAdding(true)} />
      {isAdding && <AddStudentSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
