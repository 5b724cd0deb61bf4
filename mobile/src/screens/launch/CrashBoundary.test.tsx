import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from '../../components/Text';
import { ToastProvider } from '../../components/Toast';
import { CrashBoundary } from './CrashBoundary';

function renderCrashedScreen() {
  const Content = jest.fn().mockImplementation(() => {
    throw new Error('Render failed');
  });
  render(
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
    { wrapper: ToastProvider },
  );
  return Content;
}

function pressRestart() {
  return userEvent.press(screen.getByRole('button', { name: 'Restart' }));
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

test('replaces a screen that throws with the crash screen', () => {
  renderCrashedScreen();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('renders the app again on Restart', async () => {
  renderCrashedScreen().mockImplementation(() => <Text>Dashboard</Text>);

  await pressRestart();

  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});

test('offers Restart again when the error repeats', async () => {
  renderCrashedScreen();

  await pressRestart();

  expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
});
