import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import type { QuestionsSection } from '@/hooks/questions/useQuestionsSection';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { EntrySheet } from './EntrySheet';

type Props = { section: QuestionsSection };

export function QuestionsHeader({ section }: Props): ReactElement {
  const { sectionName, setSectionName, canAddMockExam, hasMockExamSection } = section;
  const { t } = useTranslator();
  const { paddingHorizontal } = useScreenPadding();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const action =
    sectionName === 'mockExams' && canAddMockExam
      ? { label: t('mockExams.add'), onPress: () => router.navigate('/student/mock-exams/new') }
      : { label: t('questions.addEntry'), onPress: () => setIsSheetOpen(true) };

  return (
    <>
      <TabHeader title={t('common.tabs.questions')} actions={<Button {...action} icon="add" isCompact />} />
      {hasMockExamSection && (
        <View style={{ paddingHorizontal, paddingBottom: SPACE.md }}>
          <SegmentedControl
            label={t('common.tabs.questions')}
            options={[
              { value: 'log', label: t('questions.log.title') },
              { value: 'mockExams', label: t('mockExams.title') },
            ]}
            value={sectionName}
            onChange={setSectionName}
          />
        </View>
      )}
      {isSheetOpen && <EntrySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
