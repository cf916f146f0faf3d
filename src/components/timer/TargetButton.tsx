import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SubjectTile } from '@/components/study/SubjectTile';
import { TargetSheet } from '@/components/study/TargetSheet';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useAccountState } from '@/hooks/useAccountState';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { changeTimerTarget } from '@/services/timer/timer-actions';
import { selectTimerTarget } from '@/services/timer/timer-selectors';
import { SPACE } from '@/theme/metrics';

/** Shows and changes the target of the active block or, between blocks, of the next one. */
export function TargetButton(): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const target = useAccountState(selectTimerTarget);
  const { subject, topic, label } = useTargetDetails(target);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={subject ? `${t('picker.label')}: ${label}` : t('picker.placeholder')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.fill}
      >
        <Card style={styles.card}>
          <SubjectTile subject={subject} />
          <View style={styles.fill}>
            <Text variant="label" numberOfLines={topic ? 1 : 2} maxFontSizeMultiplier={1.4}>
              {subject?.name ?? t('picker.placeholder')}
            </Text>
            {topic && (
              <Text variant="caption" color="textSubdued" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {topic.name}
              </Text>
            )}
          </View>
          <Icon name="chevron-down" size={18} color="textSubdued" />
        </Card>
      </Touchable>
      {isPickerOpen && (
        <TargetSheet
          target={target}
          onSelect={(selectedTarget) => changeTimerTarget(services, selectedTarget)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 5, paddingRight: SPACE.md, borderRadius: 20 },
});
