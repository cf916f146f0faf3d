import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeSharing } from '@/services/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareContent(content: string) {
  await nativeSharing.shareCsvFile('sessions.csv', content);
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

test('replaces an earlier export of the same name', async () => {
  await shareContent('first export');

  const file = await shareContent('Işık');

  expect(await file.text()).toBe('Işık');
});

test('deletes a shared file', async () => {
  const file = await shareContent('Işık');

  nativeSharing.deleteSharedFiles();

  expect(file.exists).toBe(false);
});
