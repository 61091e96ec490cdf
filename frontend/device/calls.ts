import type {
  CallSignalEvent,
  MediaState,
} from '@kushalam/domain/contract/calls';
import type {SendSocketRequest} from '@kushalam/domain/contract/socketRequest';
import type {StoreApi} from 'zustand';

export type CaptureFailure = 'denied' | 'unavailable';

export interface RemotePeer {
  id: number;
  name: string;
  status: 'connecting' | 'connected' | 'reconnecting';
  media: MediaState;
  stream: MediaStream | null;
}

export interface CallState {
  /** `capture_failed` waits for the user to allow the camera or microphone, or to go on without. */
  phase: 'joining' | 'capture_failed' | 'active' | 'ended';
  /** Why the call ended. Null if the user left it. */
  error: unknown;
  media: MediaState;
  microphoneFailure: CaptureFailure | null;
  cameraFailure: CaptureFailure | null;
  isFrontCamera: boolean;
  cameraStream: MediaStream | null;
  peers: RemotePeer[];
}

export const INITIAL_CALL_STATE: CallState = {
  phase: 'joining',
  error: null,
  media: {isMicrophoneOn: false, isCameraOn: false, hasPoorNetwork: false},
  microphoneFailure: null,
  cameraFailure: null,
  isFrontCamera: true,
  cameraStream: null,
  peers: [],
};

/** One stay in a booking's call. No function throws: every outcome is in `store`. */
export interface CallClient {
  store: StoreApi<CallState>;
  joinCall: () => void;
  retryCapture: () => void;
  continueWithoutCapture: () => void;
  setMicrophoneOn: (isOn: boolean) => void;
  /** Turning the camera on also ends a fallback to audio. */
  setCameraOn: (isOn: boolean) => void;
  flipCamera: () => void;
  /** Reads the peers again, without waiting for the next heartbeat. */
  syncCall: () => void;
  receiveSignal: (event: CallSignalEvent) => void;
  /** Releases the camera and microphone. The client cannot join again. */
  leaveCall: () => void;
}

export interface CallOptions {
  bookingId: string;
  sendRequest: SendSocketRequest;
}

/** Fills its parent. The stream's audio plays while the view is mounted. */
export interface VideoViewProps {
  stream: MediaStream;
  /** Drawn above another video view. */
  isOverlay?: boolean;
  isMirrored?: boolean;
}
