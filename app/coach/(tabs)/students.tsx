import { useState, type ReactElement } from 'react';

import { AddStudentSheet } from '@/components/coach/AddStudentSheet';
import { CoachDashboardHeader } from '@/components/coach/CoachDashboardHeader';
import { CoachDashboardView } from '@/components/coach/CoachDashboardView';
import { Screen } from '@/components/ui/Screen';

export default function CoachStudentsRoute(): ReactElement {
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen>
      <CoachDashboardHeader
        searchQuery={searchQuery}
        onChangeSearch={setSearchQuery}
        onAddStudent={() => setIsAdding(true)}
      />
      <CoachDashboardView searchQuery={searchQuery} onAddStudent={() => setIsAdding(true)} />
      {isAdding && <AddStudentSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
