import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useTranslator } from '@/hooks/useTranslator';
import type { StudyTarget } from '@/lib/records';
import { SIZES, SPACE } from '@/theme/metrics';

type Props = { target: StudyTarget; onPress: () => void };

export function HeroTargetButton({ target, onPress }: Props): ReactElement {
  const { t } = useTranslator();
  const { label } = useTargetDetails(target);

  return (
    <Touchable aria-label={t('home.hero.changeTarget', { label })} onPress={onPress} style={styles.button}>
      <Text variant="caption" color="onHero" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-down-circle" size={16} color="onHero" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The margins offset the padding, so that the touch target adds no height to the card.
  button: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    marginVertical: -SPACE.md,
  },
  label: { flexShrink: 1 },
});
