import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HeaderBar } from './HeaderBar';
import { Text } from './Text';

type Props = { title: string; actions?: ReactNode };

export function TabHeader({ title, actions }: Props): ReactElement {
  return (
    <HeaderBar>
      <Text variant="title" role="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
      </Text>
      {actions}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
