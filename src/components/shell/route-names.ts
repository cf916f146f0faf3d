import type { AccountPhase } from '@/services/account/account-phase';

type RouteGroup = { phases: readonly AccountPhase[]; firstRouteName?: string; routeNames: readonly string[] };

/** The routes under `app/` and the account phases in which each can be opened. */
export const ROUTE_GROUPS: readonly RouteGroup[] = [
  { phases: ['signedOut'], firstRouteName: 'auth/welcome', routeNames: ['auth/code'] },
  { phases: ['firstSync'], firstRouteName: 'auth/first-sync', routeNames: [] },
  { phases: ['setup'], firstRouteName: 'auth/setup', routeNames: [] },
  {
    phases: ['student'],
    firstRouteName: 'student/(tabs)',
    routeNames: [
      'student/ai/attempts/[id]',
      'student/ai/attempts/index',
      'student/ai/flashcards',
      'student/ai/index',
      'student/ai/quiz',
      'student/coaches',
      'student/decks/[id]',
      'student/decks/index',
      'student/decks/review',
      'student/desk',
      'student/history',
      'student/mock-exams/[id]/edit',
      'student/mock-exams/[id]/index',
      'student/mock-exams/new',
      'student/starter-list',
      'student/subject/[id]',
      'student/tasks',
    ],
  },
  { phases: ['coach'], firstRouteName: 'coach/(tabs)', routeNames: ['coach/student/[id]'] },
  {
    phases: ['student', 'coach'],
    routeNames: [
      'messages/[linkId]',
      'messages/index',
      'notifications',
      'settings/index',
      'settings/privacy',
      'settings/sync',
      'settings/widgets',
    ],
  },
];
