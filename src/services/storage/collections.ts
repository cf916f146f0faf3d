import type { CollectionName } from '@/lib/records';

/**
 * The most records that one storage value holds, per collection. Each capacity keeps a value of
 * maximum-length records under 1 MB; Android cannot read values over about 2 MB.
 * Parents are listed before their children, which is also the upload order.
 */
export const PARTITION_CAPACITIES: Record<CollectionName, number> = {
  profiles: 1,
  goalRevisions: 250,
  subjects: 250,
  topics: 250,
  focusSessions: 250,
  questionEntries: 250,
  mockExams: 250,
  tasks: 200,
  taskCompletions: 250,
  notifications: 100,
  decks: 250,
  cards: 200,
  quizAttempts: 12,
};

export const COLLECTION_NAMES = Object.keys(PARTITION_CAPACITIES) as CollectionName[];
