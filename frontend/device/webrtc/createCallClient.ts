import {callRequests, type CallSession} from '@kushalam/domain/contract/calls';
import {createStore} from 'zustand';
import {hasErrorCode, isRetryable} from '../../utils/apiError';
import {INITIAL_CALL_STATE, type CallClient, type CallOptions} from '../calls';
import {createLocalMedia} from './localMedia';
import {createPeerMesh, type PeerMesh} from './peerMesh';
import type {WebRtcPlatform} from './platform';

const HEARTBEAT_INTERVAL_MS = 4000;
const QUALITY_INTERVAL_MS = 2000;

/** A lost signal ends in a new offer, and a lost `call.leave` in a missed heartbeat. */
function ignoreLostRequest(): void {}

export function createCallClient(
  platform: WebRtcPlatform,
  {bookingId, sendRequest}: CallOptions,
): CallClient {
  const store = createStore(() => INITIAL_CALL_STATE);
  const localMedia = createLocalMedia(platform, handleMediaChange);
  let joined: {peerId: number; mesh: PeerMesh} | undefined;
  let stopActiveCall: (() => void) | undefined;
  let hasPoorNetwork = false;

  function hasEnded(): boolean {
    return store.getState().phase === 'ended';
  }

  function publishPeers(): void {
    store.setState({peers: joined?.mesh.listPeers() ?? []});
  }

  function handleMediaChange(): void {
    const {microphone, camera, isFrontCamera} = localMedia.getState();
    store.setState({
      media: {
        isMicrophoneOn: microphone.track?.enabled ?? false,
        isCameraOn: camera.track !== null,
        hasPoorNetwork,
      },
      microphoneFailure: microphone.failure,
      cameraFailure: camera.failure,
      cameraStream: camera.stream,
      isFrontCamera,
    });
    joined?.mesh.updateTracks();
    void syncCall();
  }

  function sendLeave(peerId: number): void {
    sendRequest(callRequests.leaveCall, {bookingId, peerId}).catch(
      ignoreLostRequest,
    );
  }

  function endCall(error: unknown): void {
    if (hasEnded()) {
      return;
    }
    store.setState({...INITIAL_CALL_STATE, phase: 'ended', error});
    if (joined) {
      joined.mesh.setPeers([]);
      sendLeave(joined.peerId);
      joined = undefined;
    }
    localMedia.releaseMedia();
    stopActiveCall?.();
  }

  async function syncCall(): Promise<void> {
    const {phase, media} = store.getState();
    if (!joined || phase !== 'active') {
      return;
    }
    const {peerId, mesh} = joined;
    try {
      const {peers} = await sendRequest(callRequests.syncCall, {
        bookingId,
        peerId,
        media,
      });
      if (!hasEnded()) {
        mesh.setPeers(peers);
      }
    } catch (error) {
      // The media does not pass through the server, so only a refusal ends the call.
      if (!isRetryable(error) && !hasErrorCode(error, 'rate_limited')) {
        endCall(error);
      }
    }
    publishPeers();
  }

  async function checkQuality(): Promise<void> {
    if (!hasPoorNetwork && (await joined?.mesh.detectPoorQuality())) {
      hasPoorNetwork = true;
      await localMedia.setCameraOn(false);
    }
  }

  function activateCall(): void {
    if (hasEnded() || stopActiveCall) {
      return;
    }
    const stopAudioSession = platform.startAudioSession();
    const timers = [
      setInterval(() => void syncCall(), HEARTBEAT_INTERVAL_MS),
      setInterval(() => void checkQuality(), QUALITY_INTERVAL_MS),
    ];
    stopActiveCall = () => {
      timers.forEach(clearInterval);
      stopAudioSession();
    };
    store.setState({phase: 'active'});
    void syncCall();
  }

  async function captureMedia(): Promise<void> {
    await localMedia.setMicrophoneOn(true);
    await localMedia.setCameraOn(true);
    const {phase, microphoneFailure, cameraFailure} = store.getState();
    if (!microphoneFailure && !cameraFailure) {
      activateCall();
    } else if (phase === 'joining') {
      store.setState({phase: 'capture_failed'});
    }
  }

  function createMesh(session: CallSession): PeerMesh {
    return createPeerMesh(platform, {
      ...session,
      getTracks() {
        const {microphone, camera} = localMedia.getState();
        return [microphone.track, camera.track];
      },
      sendSignal(toPeerId, signal) {
        sendRequest(callRequests.sendSignal, {
          bookingId,
          peerId: session.peerId,
          toPeerId,
          signal,
        }).catch(ignoreLostRequest);
      },
      onChange: publishPeers,
    });
  }

  async function joinCall(): Promise<void> {
    const session = await sendRequest(callRequests.joinCall, {bookingId});
    if (hasEnded()) {
      sendLeave(session.peerId);
      return;
    }
    joined = {peerId: session.peerId, mesh: createMesh(session)};
    await captureMedia();
  }

  return {
    store,
    joinCall: () => void joinCall().catch(endCall),
    retryCapture: () => void captureMedia(),
    continueWithoutCapture: activateCall,
    setMicrophoneOn: isOn => void localMedia.setMicrophoneOn(isOn),
    setCameraOn(isOn) {
      hasPoorNetwork &&= !isOn;
      void localMedia.setCameraOn(isOn);
    },
    flipCamera: () => void localMedia.flipCamera(),
    syncCall: () => void syncCall(),
    receiveSignal({fromPeerId, toPeerId, signal}) {
      if (joined?.peerId === toPeerId && store.getState().phase === 'active') {
        joined.mesh.receiveSignal(fromPeerId, signal);
      }
    },
    leaveCall: () => endCall(null),
  };
}
