import { focusManager } from '@tanstack/react-query';

import { toLocalDate } from '@/lib/local-date';
import type { Services } from '@/services/create-services';

/** Polling also catches a changed clock or time zone, which a timeout set for midnight would miss. */
const POLL_INTERVAL_MS = 5000;

/** Keeps `services.today` current across midnight and on return to the foreground. Returns a function that stops it. */
export function startDateRollover({ today, adapters }: Services): () => void {
  function updateToday(): void {
    today.setState(toLocalDate(adapters.clock.getNowMs()), true);
  }

  updateToday();
  const interval = setInterval(updateToday, POLL_INTERVAL_MS);
  const unsubscribe = focusManager.subscribe(updateToday);
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}
