import { readFileSync } from 'node:fs';
import path from 'node:path';

// A Swift struct that differs from its JSON fails to decode at run time, and no compiler sees both sides.

const SWIFT_TYPES: Record<string, string> = {
  boolean: 'Bool',
  string: 'String',
  HexColor: 'String',
  HexGradient: '[String]',
  TapOutcome: 'String',
  TimerPose: 'String',
};

const DOUBLE_FIELD = /(Ms|Ratio|Weight)$/;

function readSource(filePath: string) {
  return readFileSync(path.join(__dirname, '../..', filePath), 'utf8');
}

function toSwiftType(fieldName: string, type: string): string {
  if (type.endsWith(' | null')) return `${toSwiftType(fieldName, type.replace(' | null', ''))}?`;
  if (type.endsWith('[]')) return `[${toSwiftType(fieldName, type.replace('[]', ''))}]`;
  if (type === 'number') return DOUBLE_FIELD.test(fieldName) ? 'Double' : 'Int';
  return SWIFT_TYPES[type] ?? type;
}

function mapMatches<Value>(source: string, pattern: RegExp, getValue: (name: string, text: string) => Value) {
  const matches = [...source.matchAll(pattern)];
  if (matches.length === 0) throw new Error(`pattern ${pattern.source} has no match`);
  return Object.fromEntries(matches.map(([, name = '', text = '']) => [name, getValue(name, text)]));
}

/** Returns the fields of each object type, with the Swift types that decode them. */
function parseObjectTypes(filePath: string) {
  return mapMatches(readSource(filePath), /^export type (\w+) = \{$(.*?)^\};/gms, (_name, body) =>
    mapMatches(body, /^ {2}(\w+): (.+);$/gm, toSwiftType),
  );
}

function parseCodableStructs(filePath: string) {
  return mapMatches(readSource(filePath), /struct (\w+): Codable.*?\{(.*?)\}/gs, (_name, body) =>
    mapMatches(body, /(?:let|var) (\w+): (.+)/g, (_fieldName, type) => type.replace('URL', 'String')),
  );
}

const timerFields = parseObjectTypes('src/lib/widgets/live-timer-content.ts').LiveTimerContent;

test('the Swift snapshot structs have the fields and types of the snapshot', () => {
  const expectedStructs = parseObjectTypes('src/lib/widgets/snapshot-types.ts');

  expect(parseCodableStructs('targets/widget/WidgetSnapshot.swift')).toEqual(expectedStructs);
});

test('the Live Activity state has the fields and types of the timer content', () => {
  expect(parseCodableStructs('targets/widget/LiveTimerAttributes.swift')).toEqual({ ContentState: timerFields });
});

test('the module and the widget extension declare the same Live Activity attributes', () => {
  expect(readSource('modules/live-timer/ios/LiveTimerAttributes.swift')).toBe(
    readSource('targets/widget/LiveTimerAttributes.swift'),
  );
});

test('the Kotlin module reads only fields of the timer content', () => {
  const source = readSource('modules/live-timer/android/src/main/java/app/tane/livetimer/LiveTimerModule.kt');

  const fieldNames = Object.keys(mapMatches(source, /content\.\w+\("(\w+)"\)/g, () => true));

  expect(Object.keys(timerFields ?? {})).toEqual(expect.arrayContaining(fieldNames));
});

test.each(['group.app.tane.study', 'widgetSnapshot', 'widgetTaps'])(
  'the app and the extension share the name %s',
  (name) => {
    expect(readSource('src/widgets/native-widget-host.ios.ts')).toContain(`'${name}'`);
    expect(readSource('targets/widget/SharedStore.swift')).toContain(`"${name}"`);
  },
);

test('the Android counter extends the intent extra that the library passes to the task handler', () => {
  const receiverSource = readSource('targets/android-widget/java/app/tane/study/widget/QuestionCounter.java');
  const librarySource = readSource(
    'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidgetProvider.java',
  );

  const extraName = /CLICK_DATA_KEY = ("\w+")/.exec(receiverSource)?.[1];

  expect(librarySource).toContain(`getBundleExtra(${extraName})`);
});
