import { randomUUID } from 'node:crypto';

import type { WidgetRepresentation, WidgetTaskHandlerProps } from 'react-native-android-widget';

import { deriveId } from '@/lib/ids';
import { createServices, type Services } from '@/services/create-services';
import { selectRecords } from '@/services/storage/record-selectors';
import { handleWidgetTask } from '@/widgets/task-handler';

import { TEST_SUBJECT } from '../support/record-builders';
import { createTestServices, launchServices } from '../support/test-services';
import { DAY_MS, TEST_DATE, TEST_START_MS } from '../support/test-time';
import { inspectWidget } from '../support/widget-trees';

const screenInfo = { screenWidthDp: 390, screenHeightDp: 844, density: 3, densityDpi: 480 };
const widgetInfo = { widgetName: 'QuestionCounter', widgetId: 1, width: 160, height: 170, screenInfo };

/** Returns services that have not read storage yet, as on a headless start. */
async function createHeadlessServices() {
  const { adapters } = await createTestServices({ records: { subjects: [TEST_SUBJECT] } });
  return { ...createServices(adapters, 'http://api.tane.test'), adapters };
}

async function runTask(services: Services, task: Partial<WidgetTaskHandlerProps> = {}) {
  const drawnWidgets: WidgetRepresentation[] = [];
  const renderWidget = (widget: WidgetRepresentation) => drawnWidgets.push(widget);
  await handleWidgetTask(services, { widgetInfo, widgetAction: 'WIDGET_UPDATE', renderWidget, ...task });
  return drawnWidgets.map(inspectWidget)[0];
}

/** Returns the task for a tap at `TEST_START_MS`, with the fields that QuestionCounter.java adds. */
async function getClickTask(label: string) {
  const widget = await runTask(await createHeadlessServices());
  const button = widget?.clickAreas.find(({ accessibilityLabel }) => accessibilityLabel?.startsWith(label));
  return {
    widgetAction: 'WIDGET_CLICK',
    clickAction: button?.clickAction,
    clickActionData: { ...button?.clickActionData, tapId: randomUUID(), tappedAtMs: TEST_START_MS },
  } as const;
}

function listEntries({ store }: Services) {
  return selectRecords(store.getState(), 'questionEntries');
}

afterEach(() => jest.restoreAllMocks());

test('stores each of three overlapping taps on a headless start before it returns', async () => {
  const correctClick = await getClickTask('Add a correct answer');
  const secondCorrectClick = await getClickTask('Add a correct answer');
  const wrongClick = await getClickTask('Add a wrong answer');
  const services = await createHeadlessServices();

  await Promise.all([correctClick, secondCorrectClick, wrongClick].map((click) => runTask(services, click)));

  expect(listEntries(await launchServices(services.adapters))).toMatchObject([{ solved: 3, correct: 2 }]);
});

test('counts a tap once when its task is repeated in a new process', async () => {
  const click = await getClickTask('Add a correct answer');
  const services = await createHeadlessServices();
  await runTask(services, click);
  const restartedServices = await launchServices(services.adapters);

  await runTask(restartedServices, await getClickTask('Add a wrong answer'));
  await runTask(restartedServices, click);

  expect(listEntries(restartedServices)).toMatchObject([{ solved: 2, correct: 1 }]);
});

test('counts a repeated tap whose first run stored its id but not its count', async () => {
  const click = await getClickTask('Add a correct answer');
  const services = await createHeadlessServices();
  const { storage } = services.adapters;
  const setItem = storage.setItem.bind(storage);
  const setItemSpy = jest.spyOn(storage, 'setItem').mockResolvedValue().mockImplementationOnce(setItem);
  await runTask(services, click);
  setItemSpy.mockRestore();
  const restartedServices = await launchServices(services.adapters);

  await runTask(restartedServices, await getClickTask('Add a wrong answer'));
  await runTask(restartedServices, click);

  expect(listEntries(restartedServices)).toMatchObject([{ solved: 2, correct: 1 }]);
});

test('counts a delayed tap on the day that it was made', async () => {
  const services = await createHeadlessServices();
  services.adapters.clock.advanceByMs(DAY_MS);

  await runTask(services, await getClickTask('Add a correct answer'));

  expect(listEntries(services)).toMatchObject([{ date: TEST_DATE, solved: 1 }]);
});

test('publishes the new count to every widget after a tap', async () => {
  const services = await createHeadlessServices();

  await runTask(services, await getClickTask('Add a wrong answer'));

  const { snapshot } = services.adapters.widgets.state.getState();
  expect(snapshot?.entries[0]).toMatchObject({ questions: { value: 1 }, correctCount: 0, wrongCount: 1 });
});

test('a periodic update starts the next day at zero', async () => {
  const services = await createHeadlessServices();
  await runTask(services, await getClickTask('Add a correct answer'));
  services.adapters.clock.advanceByMs(DAY_MS);

  expect((await runTask(services))?.label).toBe('Mathematics, 0 of 20 questions');
});

test('ignores a tap on a widget that was drawn for another account', async () => {
  const services = await createHeadlessServices();
  const target = { accountId: deriveId('other-account'), subjectId: TEST_SUBJECT.id, topicId: null };
  const click = await getClickTask('Add a correct answer');

  await runTask(services, { ...click, clickActionData: { ...click.clickActionData, target } });

  expect(listEntries(services)).toEqual([]);
});

test('keeps the last image when storage cannot be read', async () => {
  const services = await createHeadlessServices();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(services.adapters.storage, 'multiGet').mockRejectedValue(new Error('database is locked'));

  expect(await runTask(services)).toBeUndefined();
});
