import type { Services } from '@/services/create-services';
import { countWidgetTap, selectLastEventSequence } from '@/services/questions/live-counter';
import type { LocalValue } from '@/services/storage/local-value';

import { isOwnTarget } from './import-taps';
import type { AndroidTap } from './tap-schemas';

/** Only the tasks that were running when the process ended are repeated, so recent ids suffice. */
const MAX_RECENT_TAP_COUNT = 100;

const RECENT_TAPS: LocalValue<readonly { tapId: string; sequence: number }[]> = {
  name: 'recentWidgetTaps',
  initialValue: [],
};

/** Counts a tap on the date of `tappedAtMs`, unless its `tapId` was already counted. */
export function countAndroidTap(services: Services, { tapId, ...tap }: AndroidTap): void {
  const { store } = services;
  if (!isOwnTarget(store.getState(), tap.target)) return;

  // An id is stored before its count, so one with a higher sequence belongs to a tap whose count was never stored.
  const lastSequence = selectLastEventSequence(store.getState());
  const countedTaps = store.getValue(RECENT_TAPS).filter(({ sequence }) => sequence <= lastSequence);
  if (countedTaps.some((countedTap) => countedTap.tapId === tapId)) return;

  const sequence = lastSequence + 1;
  store.setValue(RECENT_TAPS, [...countedTaps, { tapId, sequence }].slice(-MAX_RECENT_TAP_COUNT));
  countWidgetTap(services, { ...tap, sequence });
}
