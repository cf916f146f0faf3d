import { getCalendars, getLocales } from 'expo-localization';

export type DeviceLocale = {
  /** A BCP 47 tag such as `tr-TR`. */
  getLanguageTag: () => string;
  /** An IANA name such as `Europe/Istanbul`. */
  getTimeZone: () => string;
  /** Null when the device leaves it to the locale. */
  uses24HourClock: () => boolean | null;
};

export const nativeDeviceLocale: DeviceLocale = {
  getLanguageTag: () => getLocales()[0].languageTag,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock,
};
