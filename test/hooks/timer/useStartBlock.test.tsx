import { render } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { AppProviders } from '@/context/AppProviders';
import { useStartBlock } from '@/hooks/timer/useStartBlock';
import { createSubject } from '@/services/study/subject-actions';
import { selectActivePhase } from '@/services/timer/timer-selectors';

import { pressButton } from '../../support/press-button';
import { getInstantMs } from '../../support/test-time';
import { advanceMinutes, startTestBlock } from '../../support/timer-fixtures';

function StartOnSubject({ subjectId }: { subjectId: string }) {
  const startOnTarget = useStartBlock();
  return <Button label="Start" onPress={() => startOnTarget({ subjectId, topicId: null })} />;
}

test('starting another subject during a block offers to move the block and does not restart it', async () => {
  jest.useFakeTimers();
  const services = await startTestBlock('10:00');
  const subjectId = createSubject(services, 'Physics');
  advanceMinutes(services, 10);
  render(
    <AppProviders services={services}>
      <OverlayProvider>
        <StartOnSubject subjectId={subjectId} />
      </OverlayProvider>
    </AppProviders>,
  );

  await pressButton('Start');
  await pressButton('Move the block');

  expect(selectActivePhase(services.store.getState())).toMatchObject({
    target: { subjectId },
    endsAtMs: getInstantMs('10:25'),
  });
});
