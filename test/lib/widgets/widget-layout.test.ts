import { getWidgetLayout } from '@/lib/widgets/widget-layout';

test.each([
  [0, 0, false],
  [110, 110, false],
  [230, 230, false],
  [230, 110, true],
  [250, 250, true],
])('a widget of %i by %i dp has isWide %s', (width, height, expectedIsWide) => {
  expect(getWidgetLayout({ width, height }).isWide).toBe(expectedIsWide);
});
