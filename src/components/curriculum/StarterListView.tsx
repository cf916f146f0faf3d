import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useStarterList } from '@/hooks/curriculum/useStarterList';
import { useGoBack } from '@/hooks/useGoBack';
import { useOverlays } from '@/hooks/useOverlays';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { updateProfile } from '@/services/account/profile-actions';
import { zProfile } from '@/services/api/generated/zod.gen';
import { SPACE } from '@/theme/metrics';

import { StarterListPreview } from './StarterListPreview';

export function StarterListView(): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const goBack = useGoBack();
  const profile = useProfile();
  const [examTrack, setExamTrack] = useState(profile.examTrack);
  const starterList = useStarterList(examTrack, profile.examField);
  const { selectedCount, examField } = starterList;

  function importSubjects(): void {
    starterList.importSelection();
    const isFirstFieldChoice = profile.examTrack === 'YKS' && profile.examField === null && examField !== null;
    if (isFirstFieldChoice) updateProfile(services, { examField });
    showToast({ message: t('subjects.starter.imported') });
    goBack();
  }

  return (
    <>
      <ScreenScroll contentStyle={styles.content}>
        <SegmentedControl
          label={t('subjects.starter.track')}
          options={zProfile.shape.examTrack.options.map((value) => ({ value, label: t(`common.examTracks.${value}`) }))}
          value={examTrack}
          onChange={setExamTrack}
        />
        <StarterListPreview starterList={starterList} />
      </ScreenScroll>
      <ScreenFooter>
        <Button
          label={
            selectedCount === 0
              ? t('subjects.starter.noSelection')
              : t('subjects.starter.import', { count: selectedCount })
          }
          isDisabled={selectedCount === 0}
          onPress={importSubjects}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.md },
});
