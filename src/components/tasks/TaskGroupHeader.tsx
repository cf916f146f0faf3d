import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import type { TaskGroup } from '@/lib/tasks/task-groups';
import { SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/themes';

const GROUP_ICONS: Record<TaskGroup, { name: IconName; color: ColorName }> = {
  overdue: { name: 'alert-circle', color: 'danger' },
  today: { name: 'sunny', color: 'streak' },
  upcoming: { name: 'calendar', color: 'primary' },
  undated: { name: 'file-tray', color: 'questions' },
  done: { name: 'checkmark-circle', color: 'success' },
};

type Props = { group: TaskGroup; taskCount: number };

export function TaskGroupHeader({ group, taskCount }: Props): ReactElement {
  const { t, formatNumber } = useTranslator();
  // Done tasks load in pages, so their total is unknown.
  const isCountKnown = group !== 'done';

  return (
    <Row style={styles.row}>
      <Icon {...GROUP_ICONS[group]} size={20} />
      <Text variant="section" role="heading" style={styles.title}>
        {t(`tasks.groups.${group}`)}
      </Text>
      {isCountKnown && (
        <Text variant="label" color="textSubdued">
          {formatNumber(taskCount)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  title: { flexShrink: 1 },
});
