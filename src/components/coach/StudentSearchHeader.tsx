import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeaderBar } from '@/components/ui/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

type Props = {
  title: string;
  /** Null while the search field is closed. */
  searchQuery: string | null;
  onChangeSearch: (searchQuery: string | null) => void;
  /** Follow the search button. */
  actions?: ReactNode;
};

/** A tab header that turns into a search field. Android's back button closes the field first. */
export function StudentSearchHeader({ title, searchQuery, onChangeSearch, actions }: Props): ReactElement {
  const { t } = useTranslator();
  const actionGap = useWindowDimensions().width < 360 ? 2 : SPACE.sm;
  const isSearching = searchQuery !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSearching) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onChangeSearch(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSearching, onChangeSearch]),
  );

  if (isSearching) {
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
      title={title}
      actions={
        <Row gap={actionGap}>
          <IconButton icon="search-outline" label={t('coach.search.label')} onPress={() => onChangeSearch('')} />
          {actions}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
});
