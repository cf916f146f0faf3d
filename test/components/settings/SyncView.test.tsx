import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { CollectionName } from '@/lib/records';
import { updateProfile } from '@/services/account/profile-actions';
import { selectRecords } from '@/services/storage/record-selectors';
import type { Row } from '@/services/storage/table';

import type { ApiResponses } from '../../support/fake-api';
import { buildRecord, TEST_ACCOUNT_ID, TEST_SUBJECT } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import { createTestServices } from '../../support/test-services';

const FAILED_ENTRY_ROW: Row = {
  record: buildRecord('questionEntries'),
  syncStatus: 'failed',
  rejectionCode: 'invalid_record',
};

async function renderWithRow(collection: CollectionName, row: Row, api?: ApiResponses) {
  const services = await createTestServices({ records: { subjects: [TEST_SUBJECT] }, api });
  services.store.putRows(collection, [row]);
  return renderApp('/settings/sync', { services });
}

async function discardRow() {
  fireEvent.press(await screen.findByText('Discard'));
  const dialog = await screen.findByLabelText('Discard this change?');
  await act(async () => fireEvent.press(within(dialog).getByText('Discard')));
}

test('shows the pending count and the last sync while offline', async () => {
  const services = await createTestServices();
  updateProfile(services, { workMin: 40 });

  await renderApp('/settings/sync', { services });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Waiting to sync: 1')).toBeOnTheScreen();
  expect(screen.getByText('10:00')).toBeOnTheScreen();
});

test('describes a pending record whose parent is missing', async () => {
  await renderWithRow('questionEntries', {
    ...FAILED_ENTRY_ROW,
    syncStatus: 'pending',
    rejectionCode: 'parent_missing',
  });

  expect(await screen.findByText('Mathematics · 20 questions · Today')).toBeOnTheScreen();
  expect(screen.getByText(/it belongs to hasn’t reached your account/)).toBeOnTheScreen();
});

test('uploads a refused record on retry', async () => {
  await renderWithRow('questionEntries', FAILED_ENTRY_ROW, {});

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('removes a refused record after confirmation', async () => {
  const { services } = await renderWithRow('questionEntries', FAILED_ENTRY_ROW, {});

  await discardRow();

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(selectRecords(services.store.getState(), 'questionEntries')).toEqual([]);
});

test('waits for the stored profile instead of opening setup after a refused profile is discarded', async () => {
  await renderWithRow('profiles', { ...FAILED_ENTRY_ROW, record: buildRecord('profiles', { id: TEST_ACCOUNT_ID }) });

  await discardRow();

  expect(await screen.findByText('Getting things ready')).toBeOnTheScreen();
});
