import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecord } from '@/hooks/useRecord';
import { useTheme } from '@/hooks/useTheme';
import type { FocusSession } from '@/lib/records';
import { RADII, SPACE } from '@/theme/metrics';
import { getSubjectColor } from '@/theme/themes';

type Props = { session: FocusSession };

export function SessionSegment({ session }: Props): ReactElement {
  const theme = useTheme();
  const subject = useRecord('subjects', session.subjectId);
  const backgroundColor = subject ? getSubjectColor(theme, subject.colorIndex) : theme.colors.primary;
  return <View style={[styles.segment, { flexGrow: session.workSeconds, backgroundColor }]} />;
}

const styles = StyleSheet.create({
  segment: { minWidth: SPACE.xs, height: 10, borderRadius: RADII.pill },
});
