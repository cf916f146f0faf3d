import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListCard } from '@/components/ui/ListCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { StarterList } from '@/hooks/curriculum/useStarterList';
import { useTranslator } from '@/hooks/useTranslator';
import { CURRICULUM, STARTER_LIST_KEYS } from '@/lib/curriculum/curriculum';
import { SPACE } from '@/theme/metrics';

import { StarterSubjectRow } from './StarterSubjectRow';

type Props = {
  starterList: StarterList;
  /** For a parent that has already asked for the YKS field. */
  isFieldHidden?: boolean;
};

/** The choice of list and its subjects. The parent supplies the column and the button that imports them. */
export function StarterListPreview({ starterList, isFieldHidden }: Props): ReactElement {
  const { t } = useTranslator();
  const { examTrack, options, selectedCount, setSelection } = starterList;
  const hasListChoice = (examTrack === 'YKS' && !isFieldHidden) || examTrack === 'School';

  return (
    <>
      {hasListChoice && (
        <>
          <SectionTitle title={t(`subjects.starter.question.${examTrack}`)} />
          <View role="radiogroup" aria-label={t(`subjects.starter.question.${examTrack}`)} style={styles.chips}>
            {STARTER_LIST_KEYS[examTrack].map((listKey) => (
              <Chip
                key={listKey}
                label={t(`subjects.starter.lists.${listKey}`)}
                isSelected={listKey === starterList.listKey}
                onPress={() => starterList.selectList(listKey)}
              />
            ))}
          </View>
        </>
      )}
      <SectionTitle
        title={t('common.tabs.subjects')}
        trailing={
          options.some((option) => option.isImportable) && (
            <Button
              variant="link"
              isCompact
              label={t(selectedCount > 0 ? 'subjects.starter.selectNone' : 'subjects.starter.selectAll')}
              onPress={() => setSelection(options, selectedCount === 0)}
            />
          )
        }
      />
      <ListCard>
        {options.map((option) => (
          <StarterSubjectRow
            key={option.subject.key}
            option={option}
            onToggle={() => setSelection([option], !option.isSelected)}
          />
        ))}
      </ListCard>
      {options.some(({ subject }) => subject.topics.length > 0) && (
        <Text variant="caption" color="textSubdued" isCentered>
          {t('subjects.starter.disclaimer', { year: String(CURRICULUM.examYear) })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
