import { getChartScale } from '@/lib/chart-scale';

test.each([
  { values: [61.25, 78.5, 84], expectedTicks: [60, 70, 80, 90] },
  { values: [28, 28], expectedTicks: [28, 29] },
  { values: [16.33, 16.67], expectedTicks: [16, 17] },
  { values: [-2.5, 11], expectedTicks: [-5, 0, 5, 10, 15] },
  { values: [0, 120], expectedTicks: [0, 50, 100, 150] },
])('spans $values with the ticks $expectedTicks', ({ values, expectedTicks }) => {
  expect(getChartScale(values)).toEqual({ min: expectedTicks[0], max: expectedTicks.at(-1), ticks: expectedTicks });
});
