import fc from 'fast-check';

import { deriveId } from '@/lib/ids';
import { shiftDate } from '@/lib/local-date';
import { selectRecord } from '@/services/storage/record-selectors';
import { listRows } from '@/services/storage/table';

import { buildRecord } from '../../support/record-builders';
import { createServerAccount } from '../../support/server-accounts';
import { DAY_MS, HOUR_MS, TEST_DATE } from '../../support/test-time';
import { EditLog } from './edit-log';
import { SimulatedDevice } from './simulated-device';

const DEVICE_COUNT = 3;
const STEP_COUNT = 120;

const stepArbitrary = fc.noBias(
  fc.record({
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    action: fc.constantFrom('save', 'save', 'save', 'save', 'save', 'delete', 'sync', 'saveDuringSync', 'setClock'),
    collection: fc.constantFrom('subjects', 'topics', 'goalRevisions', 'focusSessions', 'questionEntries', 'mockExams'),
    // Few ids, so that devices often edit the same record.
    recordIndex: fc.nat(5),
    dayOffset: fc.nat(3),
    networkFault: fc.constantFrom('none', 'none', 'dropRequest', 'dropResponse'),
    clockSkewMs: fc.constantFrom(0, HOUR_MS, -HOUR_MS, DAY_MS, -DAY_MS),
    crashAfterWriteCount: fc.oneof({ weight: 5, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: fc.nat(4) }),
  }),
);

/** Every version differs from all others by `stepIndex`. */
function buildFields({ collection, recordIndex, dayOffset }, stepIndex, subjectId) {
  const date = shiftDate(TEST_DATE, -dayOffset);
  const overrides = {
    subjects: { name: `Subject ${stepIndex}` },
    topics: { subjectId, name: `Topic ${stepIndex}` },
    goalRevisions: {
      effectiveDate: shiftDate(TEST_DATE, -recordIndex),
      dailyMinutesGoal: 10 + stepIndex,
      dailyQuestionsGoal: dayOffset * 20,
    },
    focusSessions: { subjectId, localDate: date, workSeconds: 1800 + stepIndex * 67 },
    questionEntries: { subjectId, date, solved: stepIndex + 1 },
    mockExams: { date, sections: [{ sectionKey: 'tyt-math', solved: stepIndex + 1, correct: 1, blankCount: 0 }] },
  };
  return buildRecord(collection, overrides[collection]);
}

function getRecordId({ collection, recordIndex }) {
  return deriveId(collection === 'goalRevisions' ? shiftDate(TEST_DATE, -recordIndex) : `${collection}/${recordIndex}`);
}

function findRecord({ store }, step) {
  return selectRecord(store.getState(), step.collection, getRecordId(step));
}

function saveRecord(services, editLog, step, stepIndex) {
  const subjectStep = { ...step, collection: 'subjects' };
  if (step.collection !== 'subjects' && !findRecord(services, subjectStep))
    saveRecord(services, editLog, subjectStep, stepIndex);

  const previousRecord = findRecord(services, step);
  services.records.saveRecord(
    step.collection,
    getRecordId(step),
    buildFields(step, stepIndex, getRecordId(subjectStep)),
  );
  editLog.addEdit(findRecord(services, step), previousRecord);
}

function deleteRecord(services, editLog, step) {
  const previousRecord = findRecord(services, step);
  if (previousRecord?.deletedAt !== null) return;
  services.records.deleteRecords(step.collection, [previousRecord.id]);
  editLog.addEdit(findRecord(services, step), previousRecord);
}

async function runStep(device, editLog, step, stepIndex) {
  const { action } = step;
  const activeSync = ['sync', 'saveDuringSync'].includes(action) ? device.syncWithFault(step.networkFault) : undefined;
  await new Promise(setImmediate);
  if (['save', 'saveDuringSync'].includes(action)) saveRecord(device.services, editLog, step, stepIndex);
  if (action === 'delete') deleteRecord(device.services, editLog, step);
  if (action === 'setClock') device.clockSkewMs = step.clockSkewMs;
  await activeSync;
}

async function createDevice(server, account, editLog) {
  const device = new SimulatedDevice(server.apiUrl, (json) => editLog.addStoredValue(json));
  await device.launchApp();
  await device.services.account.openSession(account);
  await device.syncWithFault('none');
  return device;
}

/** Returns every record of `services`, deleted ones too, in id order. */
export function listAllRecords({ store }) {
  const records = Object.values(store.getState().tables).flatMap((table) => listRows(table).map((row) => row.record));
  return records.sort((left, right) => left.id.localeCompare(right.id));
}

/** Runs the random steps of `seed`, then syncs every device without faults. `newDevice` holds what the server holds. */
export async function runSimulation(server, seed) {
  const account = await createServerAccount(server, { profile: null });
  const editLog = new EditLog();
  const devices = await Promise.all(Array.from({ length: DEVICE_COUNT }, () => createDevice(server, account, editLog)));

  for (const [stepIndex, step] of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT }).entries()) {
    const device = devices[step.deviceIndex];
    const runAction = () => runStep(device, editLog, step, stepIndex);
    await (step.crashAfterWriteCount === null ? runAction() : device.crashDuring(step.crashAfterWriteCount, runAction));
  }

  // The first round uploads everything and the second downloads it.
  for (const device of [...devices, ...devices]) await device.syncWithFault('none');
  const newDevice = await createDevice(server, account, editLog);
  return { editLog, devices: devices.map(({ services }) => services), newDevice: newDevice.services };
}
