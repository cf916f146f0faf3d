import type { Language } from '../../lib/field-schemas.js';
import type { PushMessage } from './push-sender.js';

/** In UTF-16 code units. Keeps any text within the 4 KB payload limit of APNs and FCM. */
const MAX_PREVIEW_LENGTH = 200;

/** `parameters` is stored in the in-app notification, which the app translates when it shows it. */
export type CoachingEvent =
  | { kind: 'task_assigned'; parameters: { taskId: string; title: string; coachName: string } }
  | { kind: 'message'; parameters: { linkId: string; senderName: string }; body: string }
  | { kind: 'coach_linked'; parameters: { coachName: string } };

type Strings = {
  taskAssignedTitle: string;
  coachLinkedTitle: string;
  formatCoachLinkedBody: (coachName: string) => string;
};

const STRINGS: Record<Language, Strings> = {
  tr: {
    taskAssignedTitle: 'Yeni görev',
    coachLinkedTitle: 'Yeni koç',
    formatCoachLinkedBody: (coachName) => `${coachName} artık koçun ve ilerlemeni görebilir.`,
  },
  en: {
    taskAssignedTitle: 'New task',
    coachLinkedTitle: 'New coach',
    formatCoachLinkedBody: (coachName) => `${coachName} is now your coach and can see your progress.`,
  },
};

function createPreview(text: string): string {
  if (text.length <= MAX_PREVIEW_LENGTH) {
    return text;
  }
  const prefix = text.slice(0, MAX_PREVIEW_LENGTH);
  return `${prefix.isWellFormed() ? prefix : prefix.slice(0, -1)}…`;
}

export function renderPushMessage(event: CoachingEvent, language: Language): PushMessage {
  const strings = STRINGS[language];
  switch (event.kind) {
    case 'task_assigned':
      return {
        title: strings.taskAssignedTitle,
        body: `${event.parameters.coachName}: ${event.parameters.title}`,
        url: '/student/tasks',
      };
    case 'message':
      return {
        title: event.parameters.senderName,
        body: createPreview(event.body),
        url: `/messages/${event.parameters.linkId}`,
      };
    case 'coach_linked':
      return {
        title: strings.coachLinkedTitle,
        body: strings.formatCoachLinkedBody(event.parameters.coachName),
        url: '/student/coaches',
      };
  }
}
