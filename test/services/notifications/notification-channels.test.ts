import { updateProfile } from '@/services/account/profile-actions';
import { startChannelNaming } from '@/services/notifications/notification-channels';

import { createTestServices } from '../../support/test-services';

test('names the channels at the start and again only when the language changes', async () => {
  const services = await createTestServices();
  const setChannelNames = jest.spyOn(services.adapters.notifier, 'setChannelNames');
  startChannelNaming(services);

  updateProfile(services, { theme: 'neon' });
  updateProfile(services, { language: 'tr' });

  expect(setChannelNames.mock.calls).toMatchObject([[{ timer: 'Timer' }], [{ timer: 'Sayaç' }]]);
});
