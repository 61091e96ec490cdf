import {chatRoutes} from '@kushalam/domain/contract/chat';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {navigationRef} from '../../navigation/navigationRef';
import {openBookingScreen} from '../../navigation/openBookingScreen';
import {ApiError} from '../../utils/apiError';
import {openThread} from '../chat/openThread';
import {flushUpdates, pressControl} from '../support/renderApp';
import {createProblem} from '../support/testApi';

test('a caller who joined from another phone is told so, and can take the call back', async () => {
  const {callClient} = (await openThread('CallRoom')).device;
  const error = new ApiError({
    status: 409,
    code: 'call_joined_elsewhere',
    title: '',
  });

  act(() => callClient.store.setState({phase: 'ended', error}));
  expect(screen.getByText(/from another phone/)).toBeOnTheScreen();
  await pressControl('button', 'Join again');

  expect(callClient.joinCall).toHaveBeenCalledTimes(2);
});

test('a caller who taps Join on another booking is returned to the running call', async () => {
  await openThread('CallRoom');
  const callRoute = navigationRef.getCurrentRoute();
  act(() => navigationRef.navigate('Settings'));

  act(() => openBookingScreen('CallRoom', 'booking-2'));

  expect(await screen.findByText(/^Leave this call before/)).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()).toEqual(callRoute);
});

test('a caller keeps an unsent message when the call ends', async () => {
  const {callClient} = (await openThread('CallRoom')).device;
  act(() => callClient.store.setState({phase: 'active'}));
  await pressControl('button', /^Chat/);
  fireEvent.changeText(screen.getByLabelText('Message'), 'After food?');

  const error = new ApiError({status: 409, code: 'call_ended', title: ''});
  act(() => callClient.store.setState({phase: 'ended', error}));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('After food?');
});

test('a caller who has just opened the app joins once the socket connects', async () => {
  const {device, api} = await openThread('CallRoom', [], {
    isSocketConnected: false,
  });
  expect(device.callClient.joinCall).not.toHaveBeenCalled();

  act(() => api.socket.setConnected(true));
  await flushUpdates();

  expect(device.callClient.joinCall).toHaveBeenCalledTimes(1);
});

test('a caller who loses access to the booking leaves the call', async () => {
  const {device, api} = await openThread('CallRoom');

  api.handleRoute(chatRoutes.getThread, () => createProblem('not_found'));
  act(() => api.socket.sendEvent('member.changed'));
  await flushUpdates();

  expect(device.callClient.leaveCall).toHaveBeenCalled();
});

describe("Android's back button", () => {
  const handlers = new Set<() => boolean>();
  let listenerSpy;
  let platform;

  // As in React Native, the newest handler that returns true takes the press.
  async function pressBack() {
    act(() => void [...handlers].reverse().some(handler => handler()));
    await flushUpdates();
  }

  beforeEach(async () => {
    listenerSpy = jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_name, handler) => {
        handlers.add(handler);
        return {remove: () => handlers.delete(handler)};
      });
    const {callClient} = (await openThread('CallRoom')).device;
    act(() => callClient.store.setState({phase: 'active'}));
    await flushUpdates();
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });

  afterEach(() => {
    listenerSpy.mockRestore();
    platform.restore();
  });

  test('asks before it ends a call', async () => {
    await pressBack();

    expect(screen.getByText('Leave the call?')).toBeOnTheScreen();
  });

  test("closes a call's chat without asking to leave", async () => {
    await pressControl('button', /^Chat/);

    await pressBack();

    expect(screen.queryByRole('button', {name: 'Close chat'})).toBeNull();
    expect(screen.queryByText('Leave the call?')).toBeNull();
  });
});
