import { getTranslator } from '@/i18n/translator';
import { getDayProgress } from '@/lib/day-progress';
import { formatHeroHeadline } from '@/services/home/hero-headline';
import { selectStudyHistory } from '@/services/storage/totals-selectors';
import { dispatchTimerCommand } from '@/services/timer/timer-actions';
import { selectTimerState } from '@/services/timer/timer-selectors';

import { TEST_DATE } from '../../support/test-time';
import { advanceMinutes, startTestBlock } from '../../support/timer-fixtures';

const { t } = getTranslator('en', 'en-US', null);

function getHeadline({ store }) {
  const state = store.getState();
  return formatHeroHeadline(t, getDayProgress(selectStudyHistory(state), TEST_DATE), selectTimerState(state));
}

test('a running block replaces the minutes left to the goal', async () => {
  expect(getHeadline(await startTestBlock())).toBe('You’re focusing');
});

test('names a paused block', async () => {
  const services = await startTestBlock();

  dispatchTimerCommand(services, { type: 'pause' });

  expect(getHeadline(services)).toBe('Paused');
});

test('names a running break', async () => {
  const services = await startTestBlock('10:00', { autoStartBreak: true });

  advanceMinutes(services, 26);

  expect(getHeadline(services)).toBe('Enjoy your break');
});
