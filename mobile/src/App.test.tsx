import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../test/renderApp';
import { startDevice, startSignedUpDevice, TestDevice } from '../test/testDevice';

test('shows the splash screen, not Welcome, while the account is being restored', async () => {
  const unstartedDevice = new TestDevice();

  await renderApp(unstartedDevice);

  expect(screen.getByRole('progressbar', { name: 'Opening Stayline' })).toBeOnTheScreen();
});

test('opens on Welcome when nobody is signed in', async () => {
  await renderApp(await startDevice());

  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

test.each([
  ['traveler', 'Dashboard'],
  ['professional', 'Clients'],
] as const)('opens a %s on %s', async (role, expectedTab) => {
  await renderApp(await startSignedUpDevice({ role }));

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(expectedTab);
});

test('opens the account on Retry after a storage error', async () => {
  const device = await startSignedUpDevice();
  jest
    .spyOn(device.phone.services.storage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('I/O error'));
  await device.restartApp();
  await renderApp(device);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

test('announces a lost connection once, however many screens are mounted', async () => {
  const device = await startSignedUpDevice();
  await renderApp(device);
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await act(async () => device.phone.setOnline(false));

  expect(announce.mock.calls).toEqual([["You're offline."]]);
});
