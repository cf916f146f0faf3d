export const TEST_TIME_ZONE = 'Europe/Istanbul';

/** A Friday. */
export const TEST_DATE = '2027-01-08';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the instant of `time` (`HH:mm` or `HH:mm:ss`) on `date` in `TEST_TIME_ZONE`. */
export function getInstantMs(time: string, date = TEST_DATE): number {
  return Date.parse(`${date}T${time}+03:00`);
}

/** The instant at which every test's clock starts. */
export const TEST_START_MS = getInstantMs('10:00');
