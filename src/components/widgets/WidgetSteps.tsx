import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import type { WidgetPlatform } from '@/services/widgets/widget-host';
import { RADII, SPACE } from '@/theme/metrics';

const STEP_NAMES = ['first', 'second', 'third'] as const;

type Props = { platform: WidgetPlatform; location: 'home' | 'coachHome' | 'lock' };

export function WidgetSteps({ platform, location }: Props): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  return (
    <Card role="list">
      {STEP_NAMES.map((stepName, stepIndex) => (
        <Row key={stepName} role="listitem" accessible gap={SPACE.md}>
          <View style={styles.number}>
            <Text variant="control" color="primary" maxFontSizeMultiplier={1.3}>
              {stepIndex + 1}
            </Text>
          </View>
          <Text style={styles.instruction}>{t(`widgets.help.steps.${platform}.${location}.${stepName}`)}</Text>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  instruction: { flex: 1 },
}));
