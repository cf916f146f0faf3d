import { waitFor } from '@testing-library/react-native';

import { createServices } from '@/services/create-services';
import { WIDGET_LINKS } from '@/services/widgets/widget-links';

import { TEST_SUBJECT } from '../../support/record-builders';
import { renderApp } from '../../support/render-app';
import { createTestServices, launchServices, type TestServices } from '../../support/test-services';

const records = { subjects: [TEST_SUBJECT] };

/** Opens `link` in a process that has not read storage yet. */
function openFromColdStart(link: string, { adapters, client, sync, apiRequests }: TestServices) {
  const services = { ...createServices(adapters, 'http://api.tane.test'), adapters, client, sync, apiRequests };
  return renderApp(link.replace(/^tane:\/+/, '/'), { services });
}

test.each([
  [WIDGET_LINKS.today, '/student/today'],
  [WIDGET_LINKS.timer, '/student/focus'],
  [WIDGET_LINKS.counter, '/student/questions'],
])('%s opens %s from a cold start', async (link, expectedPath) => {
  const { getPathname } = await openFromColdStart(link, await createTestServices({ records }));

  await waitFor(() => expect(getPathname()).toBe(expectedPath));
});

test('the Focus button starts a block from a cold start', async () => {
  const { services } = await openFromColdStart(WIDGET_LINKS.startFocus, await createTestServices({ records }));

  await waitFor(() => expect(services.adapters.liveTimer.state.getState().content?.title).toBe('Mathematics'));
});

test.each(Object.values(WIDGET_LINKS))('%s opens sign-in while signed out', async (link) => {
  const { getPathname } = await openFromColdStart(link, await launchServices());

  await waitFor(() => expect(getPathname()).toBe('/auth/welcome'));
});
