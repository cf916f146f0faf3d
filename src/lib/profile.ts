import type { FieldsOf } from './records';

export type ProfileFields = FieldsOf<'profiles'>;

export const DEFAULT_PROFILE: ProfileFields = {
  displayName: '',
  role: 'student',
  examTrack: 'General',
  examField: null,
  examDate: null,
  workMin: 25,
  breakMin: 5,
  longBreakMin: 15,
  blocksPerLongBreak: 4,
  autoStartBreak: false,
  autoStartWork: false,
  theme: 'playful',
  language: 'tr',
  reminderTime: null,
};
