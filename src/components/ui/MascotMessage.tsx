import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MascotPose } from '@/theme/mascot-svg';
import { SPACE } from '@/theme/metrics';

import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Mascot } from './Mascot';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  pose?: MascotPose;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** Shown below the action. */
  children?: ReactNode;
};

/** An empty or error state: the mascot, one sentence and one action. */
export function MascotMessage({ title, message, pose = 'idle', action, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Mascot pose={pose} size={104} />
        <Text variant="section" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textSubdued" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.xl },
  texts: { alignItems: 'center', gap: SPACE.xs, paddingBottom: SPACE.xs },
});
