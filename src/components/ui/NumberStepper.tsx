import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { parseWholeNumber } from '@/lib/parse-input';
import type { NumberRange } from '@/services/forms/field-schemas';
import { RADII, SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/themes';
import { TEXT_STYLES } from '@/theme/typography';

import { BareTextInput, type InputRef } from './BareTextInput';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export type NumberStepperProps = {
  label: string;
  caption?: string;
  /** The text as typed. The buttons keep it within `range`; the form's schema checks typed values. */
  value: string;
  onChange: (value: string) => void;
  range: NumberRange;
  step?: number;
  color?: ColorName;
  errorMessage?: string;
  ref?: InputRef;
};

export function NumberStepper({
  label,
  caption,
  value,
  onChange,
  range,
  step = 1,
  color = 'text',
  errorMessage,
  ref,
}: NumberStepperProps): ReactElement {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputWidth = useWindowDimensions().width < 360 ? 64 : 80;

  function addToValue(delta: number): void {
    const sum = (parseWholeNumber(value) ?? 0) + delta;
    onChange(String(Math.min(range.max, Math.max(range.min, sum))));
  }

  return (
    <View style={styles.field}>
      <Row style={styles.row}>
        <View style={styles.labels}>
          <Text variant="button">{label}</Text>
          {caption ? (
            <Text variant="caption" color="textSubdued">
              {caption}
            </Text>
          ) : null}
        </View>
        <Row>
          <IconButton
            icon="remove"
            variant="inset"
            label={t('common.decrease', { label })}
            onPress={() => addToValue(-step)}
          />
          <BareTextInput
            ref={ref}
            aria-label={label}
            value={value}
            onChangeText={onChange}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={1.3}
            style={[
              styles.input,
              { width: inputWidth, color: colors[color] },
              errorMessage !== undefined && styles.invalid,
            ]}
          />
          <IconButton
            icon="add"
            variant="tinted"
            label={t('common.increase', { label })}
            onPress={() => addToValue(step)}
          />
        </Row>
      </Row>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: SPACE.xs },
  row: { flexWrap: 'wrap' },
  labels: { flexGrow: 1, flexBasis: 84 },
  input: {
    ...TEXT_STYLES.heading,
    height: 52,
    padding: 0,
    textAlign: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  invalid: { borderColor: colors.danger },
}));
