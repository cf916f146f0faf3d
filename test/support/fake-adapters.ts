import { createElement } from 'react';

import type { Adapters } from '@/services/adapters';
import type { DateTimePickerProps } from '@/services/device/date-time-picker';

import { createStandIns } from '../../dev/stand-ins/create-stand-ins';
import { createFakeModel } from './fake-model';
import { createMemoryStorage } from './memory-storage';
import { TEST_START_MS, TEST_TIME_ZONE } from './test-time';

/** A test picks a value with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return createElement('DateTimePicker', { testID: 'date-time-picker', ...props });
}

/** The clock stays at `TEST_START_MS` until the test moves it. */
export function createFakeAdapters() {
  return {
    ...createStandIns({ getNowMs: () => TEST_START_MS }),
    locale: {
      getLanguageTag: (): string => 'en-US',
      getTimeZone: (): string => TEST_TIME_ZONE,
      uses24HourClock: (): boolean | null => true,
    },
    storage: createMemoryStorage(),
    model: createFakeModel(),
    DateTimePicker: FakeDateTimePicker,
  } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
