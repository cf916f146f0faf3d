import { v4 as createUuid } from 'uuid';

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

/** Moves the draft of `linkId` to the unsent messages. Returns null if it is blank, as after a second tap on Send. */
export function queueDraft(store: AccountStore, linkId: string): UnsentMessage | null {
  const body = store.getValue(MESSAGE_DRAFTS)[linkId]?.trim();
  if (!body) return null;
  const message = { id: createUuid(), linkId, body, hasFailed: false };
  // The message first: if the process stops between the two writes, the text is still stored.
  store.setValue(UNSENT_MESSAGES, [...store.getValue(UNSENT_MESSAGES), message]);
  saveDraft(store, linkId, '');
  return message;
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
