import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useScreenPadding } from '@/hooks/useScreenPadding';
import { SPACE } from '@/theme/metrics';

import { Row } from './Row';

type Props = { children: ReactNode };

/** The row at the top of a screen, aligned with its content. */
export function HeaderBar({ children }: Props): ReactElement {
  const { paddingHorizontal } = useScreenPadding();
  return <Row style={[styles.bar, { paddingHorizontal }]}>{children}</Row>;
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
