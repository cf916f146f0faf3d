import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/hooks/useStyles';
import type { ExamType } from '@/lib/mock-exams/exam-formats';
import { RADII, SIZES } from '@/theme/metrics';

type Props = { examType: ExamType };

export function ExamTypeTile({ examType }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant="control" color="primary" maxFontSizeMultiplier={1.2}>
        {examType}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.primaryContainer,
  },
}));
