import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { SubjectProgress } from '@/lib/subjects/topic-progress';
import { SPACE } from '@/theme/metrics';

import { SubjectRow } from './SubjectRow';

type Props = { progress: SubjectProgress; isInitiallyExpanded: boolean; children: ReactNode };

export function ExpandableSubject({ progress, isInitiallyExpanded, children }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <View style={styles.subject}>
          <SubjectRow progress={progress} />
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSubdued" />
      </Touchable>
      {isExpanded && <View style={styles.topics}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  subject: { flex: 1 },
  topics: { paddingLeft: SPACE.lg },
});
