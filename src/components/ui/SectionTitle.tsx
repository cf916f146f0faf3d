import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACE } from '@/theme/metrics';

import { Row } from './Row';
import { Text } from './Text';

type Props = { title: string; trailing?: ReactNode };

/** As tall as a link button in `trailing`; its margins take back part of the gap between cards. */
export function SectionTitle({ title, trailing }: Props): ReactElement {
  return (
    <Row style={styles.row}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, marginTop: -SPACE.sm, marginBottom: -SPACE.md, paddingHorizontal: SPACE.xs },
  title: { flex: 1 },
});
