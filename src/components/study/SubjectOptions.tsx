import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import type { StudyTarget } from '@/lib/records';
import { findCatalogItem, searchTopics, type CatalogItem, type StudyCatalog } from '@/lib/study-catalog';
import { matchesQuery } from '@/lib/text-search';
import { zSubject } from '@/services/api/generated/zod.gen';

import { CreateOption } from './CreateOption';
import { PickerPage } from './PickerPage';
import { SubjectTile } from './SubjectTile';

const MAX_RECENT_ITEM_COUNT = 3;
const MAX_TOPIC_RESULT_COUNT = 30;

type Props = {
  catalog: StudyCatalog;
  recentTargets: readonly StudyTarget[];
  onOpenSubject: (subjectId: string) => void;
  onSelect: (target: StudyTarget) => void;
  onCreateSubject?: (name: string) => void;
};

/** The picker's first page: recent choices, the subjects, and a search across subjects and topics. */
export function SubjectOptions({
  catalog,
  recentTargets,
  onOpenSubject,
  onSelect,
  onCreateSubject,
}: Props): ReactElement {
  const { t } = useTranslator();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const isFirstSubject = catalog.subjects.length === 0 && onCreateSubject !== undefined;
  const recentItems = recentTargets.flatMap((target) => findCatalogItem(catalog, target) ?? []);

  function renderItem({ subject, topic }: CatalogItem): ReactElement {
    return (
      <ListRow
        key={topic?.id ?? subject.id}
        title={topic?.name ?? subject.name}
        subtitle={topic && subject.name}
        leading={<SubjectTile subject={subject} />}
        trailing={null}
        onPress={() => onSelect({ subjectId: subject.id, topicId: topic?.id ?? null })}
      />
    );
  }

  return (
    <PickerPage
      searchLabel={t(onCreateSubject ? 'picker.search' : 'common.search')}
      query={query}
      onChangeQuery={setQuery}
    >
      {isFirstSubject && !isSearching && <Text color="textSubdued">{t('picker.firstSubjectHint')}</Text>}
      {!isSearching && recentItems.length > 0 && (
        <View>
          <Text variant="caption" color="textSubdued" role="heading">
            {t('picker.recent')}
          </Text>
          {recentItems.slice(0, MAX_RECENT_ITEM_COUNT).map(renderItem)}
        </View>
      )}
      <View>
        {!isSearching && catalog.subjects.length > 0 && (
          <Text variant="caption" color="textSubdued" role="heading">
            {t('picker.subjects')}
          </Text>
        )}
        {catalog.subjects
          .filter((subject) => matchesQuery(subject.name, query))
          .map((subject) => (
            <ListRow
              key={subject.id}
              title={subject.name}
              subtitle={t('picker.topicCount', { count: catalog.topicsBySubjectId.get(subject.id)?.length ?? 0 })}
              leading={<SubjectTile subject={subject} />}
              onPress={() => onOpenSubject(subject.id)}
            />
          ))}
        {isSearching && searchTopics(catalog, query).slice(0, MAX_TOPIC_RESULT_COUNT).map(renderItem)}
        {onCreateSubject && (
          <CreateOption
            query={query}
            existingItems={catalog.subjects}
            nameSchema={zSubject.shape.name}
            labelKey="picker.createSubject"
            onCreate={onCreateSubject}
          />
        )}
      </View>
    </PickerPage>
  );
}
