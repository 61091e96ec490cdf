import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import type {Device} from '../../device/Device';
import {navigationRef} from '../../navigation/navigationRef';
import {API_URL} from './testApi';

// Animations and polling then advance only inside `act`.
beforeEach(() => {
  jest.useFakeTimers();
});

/** Lets pending responses and react-query's batched notifications reach the screen. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

export async function renderApp(device: Device) {
  const result = render(<App device={device} apiUrl={API_URL} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await flushUpdates();
  return result;
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await flushUpdates();
}
