import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import { SPACE } from '@/theme/metrics';

type Props = { searchLabel: string; query: string; onChangeQuery: (query: string) => void; children: ReactNode };

/** A pinned search field above scrolling options. Each page has its own scroll view, so it opens at the top. */
export function PickerPage({ searchLabel, query, onChangeQuery, children }: Props): ReactElement {
  return (
    <>
      <SearchField label={searchLabel} query={query} onChange={onChangeQuery} />
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        {children}
      </BottomSheetScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: SPACE.md },
});
