import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PushPermissionBanner } from '@/components/push/PushPermissionBanner';
import { ListCardItem } from '@/components/ui/ListCardItem';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { useLinks } from '@/hooks/links/useLinks';
import { useProfile } from '@/hooks/useProfile';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { ThreadRow } from './ThreadRow';

const POLL_INTERVAL_MS = 10_000;

type Props = { emptyAction: ComponentProps<typeof MascotMessage>['action'] };

export function ThreadListView({ emptyAction }: Props): ReactElement {
  const { t } = useTranslator();
  const { role } = useProfile();
  const padding = useScreenPadding();
  const refreshControl = useRefreshControl();
  const query = useLinks(POLL_INTERVAL_MS);
  const links = query.data ?? [];

  return (
    <FlashList
      data={links}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === links.length - 1}>
          <ThreadRow link={item} />
        </ListCardItem>
      )}
      keyExtractor={(link) => link.id}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <View style={styles.header}>
          <QueryStatus query={query} skeletonCardHeights={[76, 76, 76]} />
          {links.length > 0 && <PushPermissionBanner />}
          {/* Adds the gap below a banner, and none without one. */}
          <View />
        </View>
      }
      ListEmptyComponent={
        query.data && (
          <MascotMessage
            title={t('messages.noThreads.title')}
            message={t(`messages.noThreads.${role}`)}
            action={emptyAction}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
});
