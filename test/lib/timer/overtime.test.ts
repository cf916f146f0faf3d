import { addOvertime } from '@/lib/timer/overtime';

import { getInstantMs } from '../../support/test-time';
import { getIsoTimestamp } from '../../support/timer-fixtures';

test.each([
  { endTime: '10:25', nowMs: getInstantMs('10:32:59'), expectedEndTime: '10:32', expectedSeconds: 1920 },
  { endTime: '10:25', nowMs: getInstantMs('09:30'), expectedEndTime: '10:25', expectedSeconds: 1500 },
  { endTime: '23:50', nowMs: getInstantMs('00:20', '2027-01-09'), expectedEndTime: '23:59', expectedSeconds: 2040 },
])('overtime moves an end at $endTime to $expectedEndTime', ({ endTime, nowMs, expectedEndTime, expectedSeconds }) => {
  expect(addOvertime({ endedAt: getIsoTimestamp(endTime), workSeconds: 1500 }, nowMs)).toEqual({
    endedAt: getIsoTimestamp(expectedEndTime),
    workSeconds: expectedSeconds,
  });
});
