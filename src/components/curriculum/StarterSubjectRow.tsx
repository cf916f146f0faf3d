import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SubjectTile } from '@/components/study/SubjectTile';
import { Checkmark } from '@/components/ui/Checkmark';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { StarterOption } from '@/hooks/curriculum/useStarterList';
import { useTranslator } from '@/hooks/useTranslator';
import type { Translate } from '@/i18n/translate';
import { joinDetails } from '@/lib/join-details';
import { SPACE } from '@/theme/metrics';

type Props = { option: StarterOption; onToggle: () => void };

function getSubtitle(t: Translate, { subject, plan, isImportable }: StarterOption): string | undefined {
  if (!isImportable) return t('subjects.starter.alreadyAdded');
  if (plan.missingSubject === null) return t('subjects.starter.missingTopics', { count: plan.missingTopics.length });
  return subject.topics.length > 0 ? t('picker.topicCount', { count: subject.topics.length }) : undefined;
}

export function StarterSubjectRow({ option, onToggle }: Props): ReactElement {
  const { t, language } = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  const { subject, isImportable, isSelected } = option;
  const checkboxProps = isImportable && ({ role: 'checkbox', 'aria-checked': isSelected, onPress: onToggle } as const);

  return (
    <View>
      <Row gap={0} style={styles.row}>
        <View style={styles.option}>
          <ListRow
            {...checkboxProps}
            title={subject[language]}
            subtitle={getSubtitle(t, option)}
            leading={
              <>
                {isImportable ? (
                  <Checkmark isChecked={isSelected} />
                ) : (
                  <Icon name="checkmark" size={26} color="success" />
                )}
                <SubjectTile subject={subject} size={40} />
              </>
            }
            trailing={null}
          />
        </View>
        {subject.topics.length > 0 && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            variant="plain"
            color="textSubdued"
            label={t(isExpanded ? 'subjects.hideTopics' : 'subjects.showTopics', { name: subject[language] })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
      {isExpanded && (
        <Text variant="caption" color="textSubdued" style={styles.topics}>
          {joinDetails(subject.topics.map((topic) => topic[language]))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACE.sm },
  option: { flex: 1 },
  topics: { paddingBottom: SPACE.md },
});
