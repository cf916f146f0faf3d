import { format } from 'date-fns';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { AccountState } from '@/services/storage/account-state';
import { selectActivePhase } from '@/services/timer/timer-selectors';

import type { Preview } from '../preview/preview-api';
import { useClockTime } from './useClockTime';

const CLOCK_STEPS = [
  { label: '+5 min', durationMs: 5 * millisecondsInMinute },
  { label: '+1 hour', durationMs: millisecondsInHour },
  { label: '+1 day', durationMs: millisecondsInDay },
];

/** Returns the start of the running block's last second, so that the block then ends as it does on screen. */
function selectBlockEndMs(state: AccountState): number | null {
  const phase = selectActivePhase(state);
  return phase && !phase.isPaused ? phase.endsAtMs - 1000 : null;
}

export function ClockSection({ services, standIns: { clock } }: Preview): ReactElement {
  const nowMs = useClockTime(clock);
  const { offsetMs } = useStore(clock.state);
  const blockEndMs = useStore(services.store, selectBlockEndMs);

  return (
    <section>
      <div className="row">
        <h2>App clock</h2>
        <strong>{format(nowMs, 'EEE d MMM, HH:mm:ss')}</strong>
      </div>
      <button className="primary" disabled={blockEndMs === null} onClick={() => clock.setNowMs(blockEndMs ?? nowMs)}>
        Advance to the end of the block
      </button>
      <div className="buttons">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <button key={label} onClick={() => clock.advanceByMs(durationMs)}>
            {label}
          </button>
        ))}
        <button disabled={offsetMs === 0} onClick={() => clock.advanceByMs(-offsetMs)}>
          Reset
        </button>
      </div>
    </section>
  );
}
