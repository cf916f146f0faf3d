import { screen } from '@testing-library/react-native';

import { TEST_LINK } from '../../support/message-builders';
import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';

function buildApi(links) {
  return {
    'GET /links': () => ({ links: [...links] }),
    'GET /invite-code': { inviteCode: null },
    'POST /invite-code': { code: 'K7M2QX', expiresAt: '2027-01-09T07:00:00.000Z' },
    'DELETE /links/link-1': () => links.pop(),
  };
}

test('a created code is shown with its expiry and can be shared', async () => {
  const { services } = await renderApp('/student/coaches', { api: buildApi([]) });
  await pressButton('Create invite code');

  await pressButton('Share');

  expect(screen.getByText('Expires: Tomorrow, 10:00')).toBeOnTheScreen();
  expect(services.adapters.sharing.state.getState().lastText).toContain('K7M2QX');
});

test('a student with three coaches is told the limit', async () => {
  await renderApp('/student/coaches', { api: buildApi(['a', 'b', 'c'].map((id) => ({ ...TEST_LINK, id }))) });

  expect(await screen.findByText(/You have 3 coaches/)).toBeOnTheScreen();
});

test('a confirmed removal takes the coach off the list', async () => {
  const { advanceTime } = await renderApp('/student/coaches', { api: buildApi([TEST_LINK]) });
  await pressButton('Remove Murat Aydın');

  await pressButton('Remove coach');
  await advanceTime(100);

  expect(screen.getByText('Murat Aydın was removed')).toBeOnTheScreen();
  expect(screen.queryAllByText('Murat Aydın').length).toBe(0);
});

test('without a connection the screen offers a retry', async () => {
  await renderApp('/student/coaches');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
