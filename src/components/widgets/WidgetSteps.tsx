import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { NumberBadge } from '@/components/ui/NumberBadge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import type { WidgetPlatform } from '@/services/widgets/widget-host';
import { SPACE } from '@/theme/metrics';

const STEP_NAMES = ['first', 'second', 'third'] as const;

type Props = { platform: WidgetPlatform; location: 'home' | 'coachHome' | 'lock' };

export function WidgetSteps({ platform, location }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <Card role="list">
      {STEP_NAMES.map((stepName, stepIndex) => (
        <Row key={stepName} role="listitem" accessible gap={SPACE.md}>
          <NumberBadge number={stepIndex + 1} />
          <Text style={styles.instruction}>{t(`widgets.help.steps.${platform}.${location}.${stepName}`)}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  instruction: { flex: 1 },
});
