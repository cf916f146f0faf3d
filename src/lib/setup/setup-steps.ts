import type { Role } from '@/lib/records';

export type SetupStep = 'identity' | 'exam' | 'goal' | 'subjects';

export const SETUP_STEPS: Record<Role, readonly SetupStep[]> = {
  student: ['identity', 'exam', 'goal', 'subjects'],
  coach: ['identity'],
};
