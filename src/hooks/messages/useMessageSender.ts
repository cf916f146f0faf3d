import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { UnsentMessage } from '@/lib/messages/thread-items';
import {
  queueDraft,
  removeUnsentMessages,
  setMessageFailure,
  UNSENT_MESSAGES,
} from '@/services/messages/local-messages';
import { deliverMessage } from '@/services/messages/thread-requests';

type MessageSender = {
  sendDraft: () => void;
  retryMessage: (messageId: string) => void;
  /** Asks for confirmation, then removes an unsent message. */
  discardMessage: (messageId: string) => void;
};

export function useMessageSender(linkId: string): MessageSender {
  const services = useServices();
  const { store } = services;
  const { t } = useTranslator();
  const { showDialog } = useOverlays();
  // Mutations of one scope run in series, so messages arrive in the order in which they were sent.
  const { mutate: sendMessage } = useMutation({
    scope: { id: linkId },
    mutationFn: (message: UnsentMessage) => deliverMessage(services, message),
  });

  // Resumes the sends that were interrupted when the process stopped.
  useEffect(() => {
    for (const message of store.getValue(UNSENT_MESSAGES)) {
      if (message.linkId === linkId && !message.hasFailed) sendMessage(message);
    }
  }, [store, linkId, sendMessage]);

  return {
    sendDraft() {
      const message = queueDraft(store, linkId);
      if (message) sendMessage(message);
    },
    retryMessage(messageId) {
      setMessageFailure(store, messageId, false);
      const message = store.getValue(UNSENT_MESSAGES).find(({ id }) => id === messageId);
      if (message) sendMessage(message);
    },
    discardMessage(messageId) {
      const removeMessage = (): void => removeUnsentMessages(store, ({ id }) => id === messageId);
      showDialog({
        title: t('messages.discard.title'),
        message: t('messages.discard.message'),
        actions: [{ label: t('common.delete'), variant: 'danger', onPress: removeMessage }],
      });
    },
  };
}
