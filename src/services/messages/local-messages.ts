import type { UnsentMessage } from '@/lib/messages/thread-items';
import type { AccountStore } from '@/services/storage/account-store';
import type { LocalValue } from '@/services/storage/local-value';

/** The composer's text by link id. */
export const MESSAGE_DRAFTS: LocalValue<Readonly<Record<string, string>>> = { name: 'messageDrafts', initialValue: {} };

/** The messages of every thread that the server has not confirmed, oldest first. */
export const UNSENT_MESSAGES: LocalValue<readonly UnsentMessage[]> = { name: 'unsentMessages', initialValue: [] };

export function saveDraft(store: AccountStore, linkId: string, text: string): void {
  const { [linkId]: _previousText, ...otherDrafts } = store.getValue(MESSAGE_DRAFTS);
  store.setValue(MESSAGE_DRAFTS, text === '' ? otherDrafts : { ...otherDrafts, [linkId]: text });
}

export function setMessageFailure(store: AccountStore, messageId: string, hasFailed: boolean): void {
  store.setValue(
    UNSENT_MESSAGES,
    store.getValue(UNSENT_MESSAGES).map((message) => (message.id === messageId ? { ...message, hasFailed } : message)),
  );
}

export function removeUnsentMessages(store: AccountStore, shouldRemove: (message: UnsentMessage) => boolean): void {
  const messages = store.getValue(UNSENT_MESSAGES);
  const remainingMessages = messages.filter((message) => !shouldRemove(message));
  if (remainingMessages.length < messages.length) store.setValue(UNSENT_MESSAGES, remainingMessages);
}
