import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useTheme } from '@/hooks/useTheme';
import type { StudyTarget } from '@/lib/records';
import { toSubjectIcon } from '@/lib/subject-style';
import { getSubjectColor } from '@/theme/themes';

type Props = { target: StudyTarget; isSelected: boolean; onPress: () => void };

export function TargetChip({ target, isSelected, onPress }: Props): ReactElement | null {
  const theme = useTheme();
  const { subject, topic } = useTargetDetails(target);
  if (!subject) return null;

  return (
    <View style={styles.chip}>
      <Chip
        label={topic?.name ?? subject.name}
        icon={toSubjectIcon(subject.iconName)}
        iconColor={getSubjectColor(theme, subject.colorIndex)}
        isSelected={isSelected}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A long name must leave the next chip in view.
  chip: { maxWidth: 230 },
});
