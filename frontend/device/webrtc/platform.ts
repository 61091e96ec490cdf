import type {Unsubscribe} from '../Device';

/** The standard WebRTC classes, and the two things that the standard leaves to the system. */
export interface WebRtcPlatform {
  RTCPeerConnection: new (configuration: RTCConfiguration) => RTCPeerConnection;
  MediaStream: new (tracks: MediaStreamTrack[]) => MediaStream;
  getUserMedia: (constraints: MediaStreamConstraints) => Promise<MediaStream>;
  /** Stops a captured stream's tracks and frees the camera or microphone. */
  releaseStream: (stream: MediaStream) => void;
  /** Routes sound to the speaker and keeps the screen on. Returns the function that undoes it. */
  startAudioSession: () => Unsubscribe;
}
