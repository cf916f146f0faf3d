import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Checkmark } from '@/components/ui/Checkmark';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslator } from '@/hooks/useTranslator';
import type { TopicSummary } from '@/lib/study-catalog';
import { matchesQuery } from '@/lib/text-search';
import { zTopic } from '@/services/api/generated/zod.gen';

import { CreateOption } from './CreateOption';
import { PickerPage } from './PickerPage';

type Props = {
  topics: readonly TopicSummary[];
  /** Null selects "no particular topic"; undefined selects nothing. */
  selectedTopicId: string | null | undefined;
  onBack: () => void;
  onSelect: (topicId: string | null) => void;
  onCreateTopic?: (name: string) => void;
};

/** The picker's second page: one subject's topics. */
export function TopicOptions({ topics, selectedTopicId, onBack, onSelect, onCreateTopic }: Props): ReactElement {
  const { t } = useTranslator();
  const [query, setQuery] = useState('');
  const options =
    query.trim() === ''
      ? [{ id: null, name: t('picker.noTopic') }, ...topics]
      : topics.filter(({ name }) => matchesQuery(name, query));

  return (
    <PickerPage
      searchLabel={t(onCreateTopic ? 'picker.searchTopic' : 'common.search')}
      query={query}
      onChangeQuery={setQuery}
    >
      <View>
        <ListRow
          title={t('picker.allSubjects')}
          titleColor="primary"
          leading={<IconTile icon="arrow-back" size={26} />}
          trailing={null}
          onPress={onBack}
        />
        {options.map(({ id, name }) => (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === selectedTopicId}
            title={name}
            leading={<Checkmark shape="circle" isChecked={id === selectedTopicId} />}
            trailing={null}
            onPress={() => onSelect(id)}
          />
        ))}
        {onCreateTopic && (
          <CreateOption
            query={query}
            existingItems={topics}
            nameSchema={zTopic.shape.name}
            labelKey="picker.createTopic"
            onCreate={onCreateTopic}
          />
        )}
      </View>
    </PickerPage>
  );
}
