import { format } from 'date-fns';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Preview } from '../preview/preview-api';
import { useClockTime } from './useClockTime';

const CLOCK_STEPS = [
  { label: '+5 min', durationMs: 5 * millisecondsInMinute },
  { label: '+1 hour', durationMs: millisecondsInHour },
  { label: '+1 day', durationMs: millisecondsInDay },
];

export function ClockSection({ standIns: { clock, notifier } }: Preview): ReactElement {
  const nowMs = useClockTime(clock);
  const { offsetMs } = useStore(clock.state);
  const blockEndMs = useStore(notifier.state, ({ scheduled }) => scheduled.timer[0]?.fireAtMs ?? null);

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
