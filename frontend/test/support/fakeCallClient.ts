import {createStore} from 'zustand';
import {INITIAL_CALL_STATE, type CallClient} from '../../device/calls';

/** Records what the call room asks for. A test moves the call on with `store.setState`. */
export function createFakeCallClient() {
  const store = createStore(() => INITIAL_CALL_STATE);
  return {
    store,
    joinCall: jest.fn(),
    retryCapture: jest.fn(),
    continueWithoutCapture: () => store.setState({phase: 'active'}),
    setMicrophoneOn: jest.fn(),
    setCameraOn: jest.fn(),
    flipCamera: jest.fn(),
    syncCall: jest.fn(),
    receiveSignal: jest.fn(),
    leaveCall: jest.fn(),
  } satisfies CallClient;
}
