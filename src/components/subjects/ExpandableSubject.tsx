import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { filterTopics, type SubjectProgress, type TopicFilter } from '@/lib/subjects/topic-progress';
import { SPACE } from '@/theme/metrics';

import { SubjectRow } from './SubjectRow';
import { TopicStatusRow } from './TopicStatusRow';
import { TopicStatusIcon } from './TopicStatusIcon';

type Props = { progress: SubjectProgress; filter: TopicFilter };

/** Starts expanded when `filter` narrows its topics. */
export function ExpandableSubject({ progress, filter }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(filter !== 'all');

  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <View style={styles.subject}>
          <SubjectRow progress={progress} />
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSubdued" />
      </Touchable>
      {isExpanded && (
        <View style={styles.topics}>
          {filterTopics(progress.topics, filter).map((topicProgress) => (
            <TopicStatusRow
              key={topicProgress.topic.id}
              progress={topicProgress}
              leading={<TopicStatusIcon status={topicProgress.status} />}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  subject: { flex: 1 },
  topics: { paddingLeft: SPACE.lg },
});
