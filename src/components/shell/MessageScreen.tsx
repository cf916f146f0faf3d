import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MascotMessage } from '@/components/ui/MascotMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';

/** A screen that holds nothing but one centered message. */
export function MessageScreen(props: ComponentProps<typeof MascotMessage>): ReactElement {
  return (
    <Screen>
      <ScreenScroll contentStyle={styles.content}>
        <MascotMessage pose="break" {...props} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
