import {chatRoutes} from '@kushalam/domain/contract/chat';
import {act, screen} from '@testing-library/react-native';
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

test('a caller who loses access to the booking leaves the call', async () => {
  const {device, api} = await openThread('CallRoom');

  api.handleRoute(chatRoutes.getThread, () => createProblem('not_found'));
  act(() => api.socket.sendEvent('member.changed'));
  await flushUpdates();

  expect(device.callClient.leaveCall).toHaveBeenCalled();
});
