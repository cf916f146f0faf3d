import type { OnDeviceModel } from './ai/on-device-model';
import type { Clock } from './device/clock';
import type { DateTimePicker } from './device/date-time-picker';
import type { DeviceLocale } from './device/device-locale';
import type { Sharing } from './device/sharing';
import type { TokenStorage } from './device/token-storage';
import type { Notifier } from './notifications/notifier';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { LiveTimer } from './widgets/live-timer';
import type { WidgetHost } from './widgets/widget-host';

/** The device capabilities that an entry point hands to the app. */
export type Adapters = {
  clock: Clock;
  locale: DeviceLocale;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  notifier: Notifier;
  sharing: Sharing;
  widgets: WidgetHost;
  liveTimer: LiveTimer;
  model: OnDeviceModel;
  DateTimePicker: DateTimePicker;
};
