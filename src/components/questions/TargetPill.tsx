import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { StudyTarget } from '@/lib/records';
import { toSubjectIcon } from '@/lib/subject-style';
import { RADII, SIZES, SPACE } from '@/theme/metrics';
import { getSubjectColor } from '@/theme/themes';

type Props = { target: StudyTarget; onPress: () => void };

export function TargetPill({ target, onPress }: Props): ReactElement {
  const { t } = useTranslator();
  const theme = useTheme();
  const styles = useStyles();
  const { subject, topic, label } = useTargetDetails(target);

  return (
    <Touchable aria-label={`${t('picker.label')}: ${label}`} onPress={() => onPress()} style={styles.button}>
      <Row gap={6} style={styles.pill}>
        {subject && (
          <Icon name={toSubjectIcon(subject.iconName)} size={16} color={getSubjectColor(theme, subject.colorIndex)} />
        )}
        <View style={styles.names}>
          <Text variant="control" numberOfLines={1}>
            {subject?.name}
            {topic && ' ·'}
          </Text>
          {topic && (
            <Text variant="control" numberOfLines={1}>
              {topic.name}
            </Text>
          )}
        </View>
        <Icon name="chevron-down" size={15} color="textSubdued" />
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { flexShrink: 1, minHeight: SIZES.touchTarget, justifyContent: 'center', paddingVertical: SPACE.xs },
  pill: {
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  names: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
}));
