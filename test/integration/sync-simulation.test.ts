import { getDayProgress } from '@/lib/day-progress';
import { getCurrentStreak } from '@/lib/streak';
import { getDailyStats } from '@/services/api/generated/sdk.gen';
import { selectStudyHistory } from '@/services/storage/totals-selectors';
import { selectUnsyncedRows } from '@/services/sync/upload-queue';

import { startTestServer } from '../support/test-server';
import { TEST_DATE } from '../support/test-time';
import { listAllRecords, runSimulation } from './simulation/run-simulation';

const SEEDS = Array.from({ length: Number(process.env.SYNC_SEED_COUNT ?? 8) }, (_, index) => index + 1);

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stopServer());

describe.each(SEEDS)('three devices with random edits, clocks, network faults and crashes (seed %d)', (seed) => {
  let editLog, devices, serverRecords, serverStats, deviceHistory;

  beforeAll(async () => {
    const simulation = await runSimulation(server, seed);
    ({ editLog, devices } = simulation);
    serverRecords = listAllRecords(simulation.newDevice);
    serverStats = (await getDailyStats({ client: devices[0].client, query: { from: '2027-01-01', to: TEST_DATE } }))
      .data;
    deviceHistory = selectStudyHistory(devices[0].store.getState());
  });

  test('every device holds the records of the server', () => {
    expect(devices.map(listAllRecords)).toEqual([serverRecords, serverRecords, serverRecords]);
  });

  test('every upload queue is empty', () => {
    expect(devices.flatMap(({ store }) => selectUnsyncedRows(store.getState()))).toEqual([]);
  });

  test('no stored record is lost', () => {
    expect(editLog.listLostIds(serverRecords)).toEqual([]);
  });

  test('no stored edit is reverted', () => {
    expect(editLog.listRevertedRecords(serverRecords)).toEqual([]);
  });

  test('no record is duplicated or altered', () => {
    expect(editLog.listSurplusRecords(serverRecords)).toEqual([]);
  });

  test('the cached daily stats equal those of a device', () => {
    const expectedDays = [...deviceHistory.totalsByDate.keys()].sort().map((date) => {
      const { minutes, totals, isGoalMet } = getDayProgress(deviceHistory, date);
      return { date, minutes, questions: totals.solved, correct: totals.correct, goalMet: isGoalMet };
    });

    expect(serverStats.days).toMatchObject(expectedDays);
  });

  test('the cached streak equals that of a device', () => {
    expect(serverStats.streak).toBe(getCurrentStreak(deviceHistory, TEST_DATE));
  });
});
