import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import type { DialogOptions } from '@/context/overlay-context';
import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import { RADII, SIZES, SPACE } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';

import { Button } from './Button';
import { Card } from './Card';
import { Mascot } from './Mascot';
import { Text } from './Text';

type Props = DialogOptions & { onClose: () => void };

export function Dialog({ title, message, mascotPose, actions, cancelLabel, onCancel, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();

  function closeWith(callback: (() => void) | undefined): void {
    onClose();
    callback?.();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => closeWith(onCancel)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <View style={styles.texts}>
            {mascotPose && <Mascot pose={mascotPose} size={88} />}
            <Text variant="heading" role="heading" isCentered>
              {title}
            </Text>
            <Text color="textSubdued" isCentered>
              {message}
            </Text>
          </View>
          {actions.map(({ label, variant, onPress }) => (
            <Button key={label} label={label} variant={variant} onPress={() => closeWith(onPress)} />
          ))}
          <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={() => closeWith(onCancel)} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { backgroundColor: applyOpacity(colors.scrim, 0.62) },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xl,
    paddingVertical: SIZES.control,
  },
  card: {
    width: '100%',
    maxWidth: 380,
    gap: SPACE.sm,
    padding: SPACE.xl,
    paddingBottom: SPACE.md,
    borderRadius: RADII.sheet,
  },
  texts: { alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
}));
