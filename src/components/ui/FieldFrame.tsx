import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { RADII } from '@/theme/metrics';

import { FieldError } from './FieldError';
import { Row } from './Row';
import { Text } from './Text';

type Props = {
  label: string | undefined;
  errorMessage: string | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A form field's label, border and error. Screen readers skip `label`, so the control inside must carry it. */
export function FieldFrame({ label, errorMessage, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text variant="caption" color="textSubdued" aria-hidden>
          {label}
        </Text>
      )}
      <Row gap={0} style={[styles.frame, style, errorMessage !== undefined && styles.invalid]}>
        {children}
      </Row>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  invalid: { borderColor: colors.danger },
}));
