import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { Card } from './Card';
import { Divider } from './Divider';

type Props = { children: ReactNode };

/** A card of rows with dividers between them. A virtualized list uses `ListCardItem` instead. */
export function ListCard({ children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.xs },
});
