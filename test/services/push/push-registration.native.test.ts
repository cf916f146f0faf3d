import { onlineManager } from '@tanstack/react-query';

import { requestNotificationPermission } from '@/services/notifications/notification-permission';
import { startPushRegistration } from '@/services/push/push-registration';

import { ApiFailure } from '../../support/fake-api';
import { createTestServices, type TestServices } from '../../support/test-services';

let services: TestServices;
let registerToken: jest.Mock;
let stopRegistration: () => void;

async function grantPermission() {
  await requestNotificationPermission(services);
  await jest.advanceTimersByTimeAsync(0);
}

async function reconnectDevice() {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  registerToken = jest.fn();
  services = await createTestServices({ api: { 'PUT /device-token': registerToken } });
  jest.useFakeTimers();
  services.queryClient.mount();
  stopRegistration = startPushRegistration(services);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopRegistration();
  services.queryClient.unmount();
  jest.useRealTimers();
});

test('no token is sent without permission', () => {
  expect(registerToken).not.toHaveBeenCalled();
});

test('the token is registered once after permission is granted', async () => {
  await grantPermission();
  await reconnectDevice();

  expect(registerToken.mock.calls).toEqual([[await services.adapters.notifier.getPushToken()]]);
});

test('a failed registration is repeated on reconnect', async () => {
  registerToken.mockReturnValueOnce(new ApiFailure(503, 'service_unavailable'));
  await grantPermission();

  await reconnectDevice();

  expect(registerToken).toHaveBeenCalledTimes(2);
});
