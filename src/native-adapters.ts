import AsyncStorage from '@react-native-async-storage/async-storage';

import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';
import type { Adapters } from '@/services/adapters';
import { createNativeModel } from '@/services/ai/native-model';
import { systemClock } from '@/services/device/clock';
import { nativeDeviceLocale } from '@/services/device/device-locale';
import { nativeSharing } from '@/services/device/sharing';
import { nativeTokenStorage } from '@/services/device/token-storage';
import { createNativeNotifier } from '@/services/notifications/native-notifier';
import { nativeLiveTimer } from '@/services/widgets/native-live-timer';
import { nativeWidgetHost } from '@/widgets/native-widget-host';

export function createNativeAdapters(): Adapters {
  return {
    clock: systemClock,
    locale: nativeDeviceLocale,
    storage: AsyncStorage,
    tokenStorage: nativeTokenStorage,
    notifier: createNativeNotifier(),
    sharing: nativeSharing,
    widgets: nativeWidgetHost,
    liveTimer: nativeLiveTimer,
    model: createNativeModel(),
    DateTimePicker: NativeDateTimePicker,
  };
}
