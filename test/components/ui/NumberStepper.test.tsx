import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';

test('labels the return button of the iOS number pad in the app language', async () => {
  await renderApp('/settings', { profile: { language: 'tr' } });

  await pressButton(/Günlük hedef/);

  expect(screen.getByLabelText('Dakika')).toHaveProp('inputAccessoryViewButtonLabel', 'Tamam');
});

test('stops at the minimum of its range', async () => {
  await renderApp('/settings', { goal: { dailyMinutesGoal: 15, dailyQuestionsGoal: 20 } });
  await pressButton(/Daily goal/);

  await pressButton(/Decrease.* Minutes/);

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('10');
});
