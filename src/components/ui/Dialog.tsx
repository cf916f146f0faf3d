import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { DialogOptions } from '@/context/overlay-context';
import { useTranslator } from '@/hooks/useTranslator';
import { RADII, SIZES, SPACE } from '@/theme/metrics';

import { Button } from './Button';
import { Card } from './Card';
import { Mascot } from './Mascot';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

type Props = DialogOptions & { onClose: () => void };

export function Dialog({ title, message, mascotPose, actions, cancelLabel, onCancel, onClose }: Props): ReactElement {
  const { t } = useTranslator();

  function closeWith(callback: (() => void) | undefined): void {
    onClose();
    callback?.();
  }

  return (
    <ModalLayer title={title} onRequestClose={() => closeWith(onCancel)}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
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
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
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
});
