import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useMessageSender } from '@/hooks/messages/useMessageSender';
import { useThread } from '@/hooks/messages/useThread';
import { useMutedPushes } from '@/hooks/push/useMutedPushes';
import { useGoBack } from '@/hooks/useGoBack';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { ThreadItem } from '@/lib/messages/thread-items';
import { SPACE } from '@/theme/metrics';

import { MessageComposer } from './MessageComposer';
import { MessageItem } from './MessageItem';

/** A new message scrolls into view only near the end of the thread, so that it never moves what is being read. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

type Props = { linkId: string };

export function ThreadView({ linkId }: Props): ReactElement {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { paddingHorizontal } = useScreenPadding();
  const goBack = useGoBack();
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const { query, items, olderPageStatus, loadOlderMessages } = useThread(linkId);
  const { sendDraft, retryMessage, discardMessage } = useMessageSender(linkId);
  useMutedPushes(`/messages/${linkId}`);

  function sendAndScroll(): void {
    sendDraft();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  if (query.data === null) {
    const action = { label: t('common.back'), onPress: goBack };
    return (
      <ScreenScroll>
        <MascotMessage
          pose="break"
          title={t('messages.closed.title')}
          message={t('messages.closed.message')}
          action={action}
        />
      </ScreenScroll>
    );
  }

  return (
    // The keyboard covers the bottom inset, which the composer's padding already includes.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
      <View style={styles.history}>
        <View style={[styles.status, { paddingHorizontal }]}>
          <QueryStatus query={query} skeletonCardHeights={[76, 76, 76]} />
          {query.data && items.length === 0 && (
            <MascotMessage title={t('messages.empty.title')} message={t('messages.empty.message')} />
          )}
        </View>
        <FlatList
          ref={listRef}
          inverted
          data={items}
          renderItem={({ item }) => <MessageItem item={item} onRetry={retryMessage} onDiscard={discardMessage} />}
          onEndReached={olderPageStatus === 'error' ? undefined : loadOlderMessages}
          maintainVisibleContentPosition={SCROLL_ANCHOR}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          // Android cannot select text in a list that clips its subviews.
          removeClippedSubviews={false}
          tabIndex={0}
          contentContainerStyle={[styles.messages, { paddingHorizontal }]}
          ListFooterComponent={
            <View>
              {olderPageStatus === 'pending' && (
                <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
              )}
              {olderPageStatus === 'error' && (
                <Banner
                  icon="alert-circle"
                  color="danger"
                  message={t('messages.olderFailed')}
                  action={{ label: t('common.retry'), onPress: loadOlderMessages }}
                />
              )}
            </View>
          }
        />
      </View>
      <MessageComposer linkId={linkId} onSend={sendAndScroll} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  history: { flex: 1, overflow: 'hidden' },
  status: { gap: SPACE.md },
  messages: { paddingVertical: SPACE.sm },
});
