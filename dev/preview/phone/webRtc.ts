import type {WebRtcPlatform} from '@kushalam/frontend/device/webrtc/platform';
import type {PhoneSettings} from '../shared/settings';
import {
  startAudioPattern,
  startVideoPattern,
  type TestPattern,
} from './testPattern';

function startPattern({video}: MediaStreamConstraints): TestPattern {
  if (typeof video !== 'object') {
    return startAudioPattern();
  }
  return startVideoPattern(video.facingMode === 'user' ? 'Front' : 'Back');
}

export function createWebRtc({usesTestPattern}: PhoneSettings): WebRtcPlatform {
  const patterns = new WeakMap<MediaStream, TestPattern>();
  return {
    RTCPeerConnection,
    MediaStream,
    async getUserMedia(constraints) {
      if (!usesTestPattern.get()) {
        return navigator.mediaDevices.getUserMedia(constraints);
      }
      const pattern = startPattern(constraints);
      patterns.set(pattern.stream, pattern);
      return pattern.stream;
    },
    releaseStream(stream) {
      stream.getTracks().forEach(track => track.stop());
      patterns.get(stream)?.stop();
    },
    startAudioSession: () => () => undefined,
  };
}
