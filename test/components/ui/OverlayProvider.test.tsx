import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { create } from 'zustand';

import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { AppProviders } from '@/context/AppProviders';

import { pressButton } from '../../support/press-button';
import { renderApp } from '../../support/render-app';
import { createTestServices } from '../../support/test-services';

const useSheetTitles = create(() => ({ titles: ['Lower', 'Upper'] }));

function StackedSheets() {
  return (
    <OverlayProvider>
      {useSheetTitles().titles.map((title) => (
        <Sheet key={title} title={title} onClose={jest.fn()}>
          <TextField label={`${title} note`} />
        </Sheet>
      ))}
    </OverlayProvider>
  );
}

test('keeps the state of a sheet when the one below it closes', async () => {
  const services = await createTestServices();
  renderRouter(
    { index: StackedSheets },
    { wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders> },
  );
  fireEvent.changeText(await screen.findByLabelText('Upper note'), 'Optics');

  act(() => useSheetTitles.setState({ titles: ['Upper'] }));

  expect(screen.getByLabelText('Upper note')).toHaveDisplayValue('Optics');
});

test('closes the dialog when the account is removed from the device', async () => {
  const { services } = await renderApp('/settings');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await act(() => services.account.closeSession());

  expect(screen.queryAllByText('Sign out?').length).toBe(0);
});
