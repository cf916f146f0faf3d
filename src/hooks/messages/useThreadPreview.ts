import { useLocalValue } from '@/hooks/useLocalValue';
import { useTranslator } from '@/hooks/useTranslator';
import type { LinkSummary } from '@/services/api/generated/types.gen';
import { MESSAGE_DRAFTS, UNSENT_MESSAGES } from '@/services/messages/local-messages';
import type { ColorName } from '@/theme/themes';

/** Returns the line under a thread's name: a failed message, else the draft, else the last message. */
export function useThreadPreview({ id, partnerId, lastMessage, unreadCount }: LinkSummary): {
  text: string;
  color: ColorName;
} {
  const { t } = useTranslator();
  const draft = useLocalValue(MESSAGE_DRAFTS)[id]?.trim();
  const failedMessage = useLocalValue(UNSENT_MESSAGES).find(({ linkId, hasFailed }) => linkId === id && hasFailed);

  if (failedMessage) return { text: t('messages.preview.failed', { body: failedMessage.body }), color: 'danger' };
  if (draft && unreadCount === 0) return { text: t('messages.preview.draft', { body: draft }), color: 'primary' };
  if (!lastMessage) return { text: t('messages.preview.none'), color: 'textSubdued' };
  const { body, senderId } = lastMessage;
  return {
    text: senderId === partnerId ? body : t('messages.preview.own', { body }),
    color: unreadCount > 0 ? 'text' : 'textSubdued',
  };
}
