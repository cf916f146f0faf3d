import { WIDGET_NAMES } from '@/services/widgets/widget-host';
import { renderAndroidWidget } from '@/widgets/render-widget';

import { buildGoalDays, type AccountOptions } from '../support/record-builders';
import { TEST_DATE } from '../support/test-time';
import { createTestSnapshot } from '../support/widget-snapshots';
import { inspectWidget } from '../support/widget-trees';

const student = { profile: { examDate: '2027-06-19' }, records: buildGoalDays(['2027-01-07']) };

async function renderWidget(widgetName: string, width: number, options: AccountOptions) {
  return inspectWidget(renderAndroidWidget({ widgetName, width, height: 170 }, await createTestSnapshot(options)));
}

test.each([
  ['SmallProgress', 160, ['1', '0', '/ 50 min', '0', '/ 20 questions']],
  ['MediumProgress', 340, ['1', '0', '/ 50 min', '0', '/ 20 questions', '162 days to YKS', 'Focus', 'Log']],
  ['MediumProgress', 160, ['1', '0', '/ 50 min', '0', '/ 20 questions']],
  ['QuestionCounter', 160, ['Mathematics', '0', '/ 20 questions', '0', 'Correct', '0', 'Wrong']],
])('%s at %i dp shows %j', async (widgetName, width, expectedTexts) => {
  expect((await renderWidget(widgetName, width, student)).texts).toEqual(expectedTexts);
});

test('the medium widget links to Today, a new block and the counter', async () => {
  const { clickAreas } = await renderWidget('MediumProgress', 340, student);

  expect(clickAreas).toMatchObject([
    { clickActionData: { uri: 'tane://student/today' } },
    { clickActionData: { uri: 'tane://student/focus?action=start' }, accessibilityLabel: 'Start focus' },
    { clickActionData: { uri: 'tane://student/questions' }, accessibilityLabel: 'Open the question counter' },
  ]);
});

describe.each(WIDGET_NAMES.flatMap((name) => [0, 340].map((width) => ({ name, width }))))(
  '$name at $width dp',
  ({ name, width }) => {
    test.each<[string, AccountOptions, string]>([
      ['a met goal', { records: buildGoalDays([TEST_DATE]) }, '20 of 20 questions'],
      ['a question goal of 0', { ...student, goal: { dailyQuestionsGoal: 0 } }, 'Questions solved: 0'],
      ['no exam date', { ...student, profile: { examTrack: 'General' } }, '0 of 20 questions'],
      ['neon in Turkish', { ...student, profile: { theme: 'neon', language: 'tr' } }, '0 soru, hedef 20'],
      ['a coach', { profile: { role: 'coach' } }, 'Your students'],
      ['an account before setup', { profile: null }, 'Let’s get started'],
    ])('builds with an accessibility label for %s', async (_state, options, expectedLabel) => {
      expect((await renderWidget(name, width, options)).label).toContain(expectedLabel);
    });
  },
);

test('the counter has no buttons without a subject', async () => {
  const { texts, clickAreas } = await renderWidget('QuestionCounter', 160, {});

  expect(texts).toContain('Add a subject');
  expect(clickAreas).toMatchObject([{ clickAction: 'OPEN_URI' }]);
});
