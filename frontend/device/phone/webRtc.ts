import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import InCallManager from 'react-native-incall-manager';
import * as WebRtc from 'react-native-webrtc';
import type {WebRtcPlatform} from '../webrtc/platform';

const KEEP_AWAKE_TAG = 'call';

/** Android rejects a keep-awake request while the app has no activity, and so no screen to keep on. */
function ignoreMissingActivity(): void {}

function startAudioSession(): () => void {
  // `video` selects the speaker unless a headset is connected.
  InCallManager.start({media: 'video'});
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreMissingActivity);
  return () => {
    InCallManager.stop();
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreMissingActivity);
  };
}

// The library implements the standard API under its own type declarations.
export const webRtc = {
  RTCPeerConnection: WebRtc.RTCPeerConnection,
  MediaStream: WebRtc.MediaStream,
  getUserMedia: WebRtc.mediaDevices.getUserMedia.bind(WebRtc.mediaDevices),
  releaseStream: (stream: WebRtc.MediaStream) => stream.release(),
  startAudioSession,
} satisfies Record<keyof WebRtcPlatform, unknown> as unknown as WebRtcPlatform;
