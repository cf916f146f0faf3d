import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BellButton } from '@/components/inbox/BellButton';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

type Props = {
  /** Null while the search field is closed. */
  searchQuery: string | null;
  onChangeSearch: (searchQuery: string | null) => void;
  onAddStudent: () => void;
};

export function CoachDashboardHeader({ searchQuery, onChangeSearch, onAddStudent }: Props): ReactElement {
  const { t } = useTranslator();
  const actionGap = useWindowDimensions().width < 360 ? 2 : SPACE.sm;

  if (searchQuery !== null) {
    return (
      <HeaderBar>
        <View style={styles.search}>
          <SearchField label={t('coach.search.label')} query={searchQuery} onChange={onChangeSearch} autoFocus />
        </View>
        <IconButton icon="close" label={t('coach.search.close')} onPress={() => onChangeSearch(null)} />
      </HeaderBar>
    );
  }

  return (
    <TabHeader
      title={t('common.tabs.students')}
      actions={
        <Row gap={actionGap}>
          <IconButton icon="search-outline" label={t('coach.search.label')} onPress={() => onChangeSearch('')} />
          <IconButton icon="person-add-outline" label={t('coach.link.title')} onPress={onAddStudent} />
          <BellButton />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
});
