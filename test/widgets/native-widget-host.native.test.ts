import { ExtensionStorage } from '@bacons/apple-targets';
import { requestWidgetUpdate } from 'react-native-android-widget';

import { WIDGET_NAMES, type WidgetHost } from '@/services/widgets/widget-host';

import { createTestSnapshot } from '../support/widget-snapshots';

const mockAppGroup = new Map<string, string>();

jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: class {
    static reloadWidget = jest.fn();
    get = (key: string) => mockAppGroup.get(key) ?? null;
    set = (key: string, value: string) => mockAppGroup.set(key, value);
  },
}));
jest.mock('react-native-android-widget', () => ({ requestWidgetUpdate: jest.fn() }));

// Full file names, so that each preset loads both hosts.
type HostModule = { nativeWidgetHost: WidgetHost };
const iosHost = jest.requireActual<HostModule>('@/widgets/native-widget-host.ios.ts').nativeWidgetHost;
const androidHost = jest.requireActual<HostModule>('@/widgets/native-widget-host.ts').nativeWidgetHost;

beforeEach(() => mockAppGroup.clear());

test('iOS stores the snapshot as one JSON string and reloads the widgets', async () => {
  const snapshot = await createTestSnapshot();

  await iosHost.publishSnapshot(snapshot);

  expect([...mockAppGroup]).toEqual([['widgetSnapshot', JSON.stringify(snapshot)]]);
  expect(jest.mocked(ExtensionStorage).reloadWidget.mock.calls).toEqual([[]]);
});

test('iOS has an empty queue before the first snapshot', () => {
  expect(iosHost.readTapQueue()).toEqual({ acknowledgedSequence: 0, taps: [] });
});

test('iOS reads the acknowledged sequence, and taps whose null topicId was omitted', () => {
  const tap = { sequence: 8, tappedAtMs: 1799391600000, outcome: 'wrong', target: { accountId: 'a', subjectId: 's' } };
  mockAppGroup.set('widgetSnapshot', JSON.stringify({ lastEventSequence: 7 }));
  mockAppGroup.set('widgetTaps', JSON.stringify([tap]));

  expect(iosHost.readTapQueue()).toEqual({
    acknowledgedSequence: 7,
    taps: [{ ...tap, target: { ...tap.target, topicId: null } }],
  });
});

test('Android requests an update of every widget', async () => {
  await androidHost.publishSnapshot(await createTestSnapshot());

  expect(jest.mocked(requestWidgetUpdate).mock.calls.map(([{ widgetName }]) => widgetName)).toEqual(WIDGET_NAMES);
});
