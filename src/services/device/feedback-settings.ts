import type { LocalValue } from '@/services/storage/local-value';

export const FEEDBACK_SETTINGS: LocalValue<{ isSoundEnabled: boolean; isHapticsEnabled: boolean }> = {
  name: 'feedbackSettings',
  initialValue: { isSoundEnabled: true, isHapticsEnabled: true },
};
