import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ExamChoiceSheet } from '@/components/settings/ExamChoiceSheet';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { useProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { formatExamCountdown } from '@/services/curriculum/countdown-label';
import { SIZES } from '@/theme/metrics';

/** The days left to the exam. A tap opens the sheet that edits its date. */
export function ExamCountdownTag(): ReactElement | null {
  const { t } = useTranslator();
  const label = formatExamCountdown(t, useProfile(), useToday());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (label === null) return null;

  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint={t('subjects.countdown.editHint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Tag icon="flag" color="onHero" label={label} />
      </Touchable>
      {isSheetOpen && <ExamChoiceSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins give the tag a full touch target without moving its neighbors.
  button: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    marginTop: -10,
    marginBottom: -6,
  },
});
