import type { MessagePage } from '@/services/api/generated/types.gen';

/** Replaces the newest messages of `thread`. Older ones stay only if they adjoin `newestPage`, so no gap forms. */
export function mergeNewestPage(thread: MessagePage, newestPage: MessagePage): MessagePage {
  const boundaryIndex = thread.messages.findIndex(({ id }) => id === newestPage.messages.at(-1)?.id);
  if (boundaryIndex === -1) return newestPage;
  return { ...thread, messages: [...newestPage.messages, ...thread.messages.slice(boundaryIndex + 1)] };
}

/** Appends the page that was requested with `cursor`, unless `thread` no longer ends there. */
export function appendOlderPage(thread: MessagePage, cursor: string, olderPage: MessagePage): MessagePage {
  if (thread.nextCursor !== cursor) return thread;
  return { messages: [...thread.messages, ...olderPage.messages], nextCursor: olderPage.nextCursor };
}
