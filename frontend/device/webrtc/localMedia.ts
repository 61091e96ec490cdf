import type {CaptureFailure} from '../calls';
import type {WebRtcPlatform} from './platform';

// Browsers use the first name and react-native-webrtc the second.
const DENIAL_ERROR_NAMES = ['NotAllowedError', 'SecurityError'];

const VIDEO_CONSTRAINTS = {width: 640, height: 480, frameRate: 24};

export interface Capture {
  stream: MediaStream | null;
  track: MediaStreamTrack | null;
  failure: CaptureFailure | null;
}

const NO_CAPTURE: Capture = {stream: null, track: null, failure: null};

export interface LocalMedia {
  getState: () => {
    microphone: Capture;
    camera: Capture;
    isFrontCamera: boolean;
  };
  setMicrophoneOn: (isOn: boolean) => Promise<void>;
  setCameraOn: (isOn: boolean) => Promise<void>;
  flipCamera: () => Promise<void>;
  releaseMedia: () => void;
}

/** Captures the microphone and the camera separately, so that either works without the other. */
export function createLocalMedia(
  platform: WebRtcPlatform,
  onChange: () => void,
): LocalMedia {
  let microphone = NO_CAPTURE;
  let camera = NO_CAPTURE;
  let isFrontCamera = true;
  let isReleased = false;
  let pendingChange = Promise.resolve();

  function stopCapture({stream}: Capture): Capture {
    if (stream) {
      platform.releaseStream(stream);
    }
    return NO_CAPTURE;
  }

  async function startCapture(
    constraints: MediaStreamConstraints,
  ): Promise<Capture> {
    try {
      const stream = await platform.getUserMedia(constraints);
      const [track = null] = stream.getTracks();
      const capture = {stream, track, failure: null};
      // The user may have left while the permission prompt was open.
      return isReleased ? stopCapture(capture) : capture;
    } catch (error) {
      const isDenied = DENIAL_ERROR_NAMES.includes((error as Error).name);
      return {...NO_CAPTURE, failure: isDenied ? 'denied' : 'unavailable'};
    }
  }

  /** Runs changes one at a time, so that repeated taps cannot open a device twice. */
  function queueChange(change: () => Promise<void>): Promise<void> {
    pendingChange = pendingChange.then(async () => {
      if (!isReleased) {
        await change();
        onChange();
      }
    });
    return pendingChange;
  }

  // Many phones cannot open two cameras, so the current one is stopped first.
  async function restartCamera(isOn: boolean): Promise<void> {
    if (camera.stream) {
      camera = stopCapture(camera);
    }
    if (isOn) {
      const facingMode = isFrontCamera ? 'user' : 'environment';
      camera = await startCapture({video: {...VIDEO_CONSTRAINTS, facingMode}});
    }
  }

  return {
    getState: () => ({microphone, camera, isFrontCamera}),
    setMicrophoneOn: isOn =>
      queueChange(async () => {
        if (microphone.track) {
          microphone.track.enabled = isOn;
        } else if (isOn) {
          microphone = await startCapture({audio: true});
        }
      }),
    setCameraOn: isOn => queueChange(() => restartCamera(isOn)),
    flipCamera: () =>
      queueChange(() => {
        isFrontCamera = !isFrontCamera;
        return restartCamera(camera.stream !== null);
      }),
    releaseMedia() {
      isReleased = true;
      microphone = stopCapture(microphone);
      camera = stopCapture(camera);
    },
  };
}
