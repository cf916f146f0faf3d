import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BareTextInput } from '@/components/ui/BareTextInput';
import { FieldError } from '@/components/ui/FieldError';
import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useServices } from '@/hooks/useServices';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { zNewMessage } from '@/services/api/generated/zod.gen';
import { MESSAGE_DRAFTS, saveDraft } from '@/services/messages/local-messages';
import { RADII, SIZES, SPACE } from '@/theme/metrics';

const MAX_LENGTH = zNewMessage.shape.body.maxLength ?? Infinity;
const COUNTER_START_LENGTH = MAX_LENGTH * 0.9;

type Props = { linkId: string; onSend: () => void };

/** The text lives in the stored draft, so it survives leaving the thread and a restart. */
export function MessageComposer({ linkId, onSend }: Props): ReactElement {
  const { store } = useServices();
  const { t } = useTranslator();
  const { gradients } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { paddingHorizontal } = useScreenPadding();
  const draft = useLocalValue(MESSAGE_DRAFTS)[linkId] ?? '';
  const { length } = draft.trim();
  const isTooLong = length > MAX_LENGTH;

  return (
    <View style={[styles.composer, { paddingHorizontal, paddingBottom: insets.bottom + SPACE.sm }]}>
      {isTooLong && <FieldError message={t('common.validation.tooLong', { length, max: MAX_LENGTH })} />}
      {length >= COUNTER_START_LENGTH && !isTooLong && (
        <Text variant="tag" color="textSubdued" style={styles.counter}>
          {t('messages.composer.counter', { length, max: MAX_LENGTH })}
        </Text>
      )}
      <View style={[styles.frame, isTooLong && styles.invalid]}>
        <BareTextInput
          aria-label={t('messages.composer.label')}
          placeholder={t('messages.composer.placeholder')}
          value={draft}
          onChangeText={(text) => saveDraft(store, linkId, text)}
          multiline
          style={styles.input}
        />
        <Touchable
          aria-label={t('messages.composer.send')}
          disabled={length === 0 || isTooLong}
          onPress={() => onSend()}
          style={styles.sendButton}
        >
          <GradientFill colors={gradients.button} borderRadius={RADII.pill} />
          <Icon name="arrow-up" color="onPrimary" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  composer: { gap: SPACE.xs, paddingTop: SPACE.xs },
  counter: { alignSelf: 'flex-end', paddingHorizontal: SPACE.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: 5,
    borderRadius: SIZES.control / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: 136,
    paddingHorizontal: SPACE.md,
    paddingTop: 10,
    paddingBottom: 10,
  },
  sendButton: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
}));
