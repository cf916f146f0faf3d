import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BareTextInput } from '@/components/ui/BareTextInput';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import { SIGN_IN_CODE_LENGTH } from '@/lib/parse-input';
import { RADII, SIZES } from '@/theme/metrics';

type Props = { code: string; isInvalid: boolean; onChangeText: (text: string) => void };

/** One transparent input covers the cells, so that paste and one-time-code autofill fill all of them. */
export function CodeInput({ code, isInvalid, onChangeText }: Props): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  return (
    <View>
      <Row gap={6} aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, isInvalid && styles.invalidCell, index === code.length && styles.activeCell]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <BareTextInput
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={onChangeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        selectionColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: {
    flex: 1,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  activeCell: { borderColor: colors.primary },
  invalidCell: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, color: 'transparent', opacity: 0.02 },
}));
