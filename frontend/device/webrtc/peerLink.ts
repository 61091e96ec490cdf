import type {CallSignal, IceServer} from '@kushalam/domain/contract/calls';
import type {WebRtcPlatform} from './platform';
import {createQualityMonitor} from './qualityMonitor';

const CONNECT_TIMEOUT_MS = 20_000;
/** A brief loss of signal recovers without a new connection. */
const RECOVERY_TIMEOUT_MS = 4000;

/** The order of the transceivers on both sides. */
const TRACK_KINDS = ['audio', 'video'] as const;

export type OutgoingTracks = [
  audio: MediaStreamTrack | null,
  video: MediaStreamTrack | null,
];

interface PeerLinkOptions {
  attempt: number;
  iceServers: IceServer[];
  getTracks: () => OutgoingTracks;
  sendSignal: (signal: CallSignal) => void;
  onChange: () => void;
}

/** One connection to one peer. It is negotiated once, and replaced if it fails. */
export interface PeerLink {
  attempt: number;
  getStream: () => MediaStream | null;
  isConnected: () => boolean;
  hasFailed: () => boolean;
  sendOffer: () => void;
  receiveSignal: (signal: CallSignal) => void;
  updateTracks: () => void;
  /** Takes one sample of the statistics. Resolves with true if the connection is too poor for video. */
  detectPoorQuality: () => Promise<boolean>;
  closeLink: () => void;
}

export function createPeerLink(
  platform: WebRtcPlatform,
  {attempt, iceServers, getTracks, sendSignal, onChange}: PeerLinkOptions,
): PeerLink {
  const connection = new platform.RTCPeerConnection({
    iceServers,
    bundlePolicy: 'max-bundle',
  });
  const isPoorQuality = createQualityMonitor();
  const remoteTracks: MediaStreamTrack[] = [];
  let stream: MediaStream | null = null;
  let isClosed = false;
  let failureTimer = setTimeout(closeLink, CONNECT_TIMEOUT_MS);
  let pendingOperation = Promise.resolve();

  function closeLink(): void {
    clearTimeout(failureTimer);
    if (!isClosed) {
      isClosed = true;
      connection.close();
    }
  }

  function isConnected(): boolean {
    return !isClosed && connection.connectionState === 'connected';
  }

  /** Keeps candidates behind their description. An error closes the link, so that the offerer replaces it. */
  function queueOperation(operation: () => Promise<void>): void {
    pendingOperation = pendingOperation
      .then(() => (isClosed ? undefined : operation()))
      .catch(closeLink);
  }

  async function applyTracks(): Promise<void> {
    for (const [index, {sender}] of connection.getTransceivers().entries()) {
      const track = getTracks()[index] ?? null;
      if (sender.track !== track) {
        await sender.replaceTrack(track);
      }
    }
  }

  // Both kinds are negotiated even without a track, so turning a device on needs no new offer.
  async function sendDescription(type: 'offer' | 'answer'): Promise<void> {
    for (const transceiver of connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
    }
    await applyTracks();
    const description = await (type === 'offer'
      ? connection.createOffer()
      : connection.createAnswer());
    // Sent first, because setting it starts the candidates.
    sendSignal({type, attempt, sdp: description.sdp ?? ''});
    await connection.setLocalDescription(description);
  }

  async function applySignal(signal: CallSignal): Promise<void> {
    if (signal.type === 'candidate') {
      const {candidate, sdpMid, sdpMLineIndex} = signal;
      await connection.addIceCandidate({candidate, sdpMid, sdpMLineIndex});
      return;
    }
    await connection.setRemoteDescription({type: signal.type, sdp: signal.sdp});
    if (signal.type === 'offer') {
      await sendDescription('answer');
    }
  }

  connection.addEventListener('icecandidate', event => {
    if (event.candidate) {
      const {candidate, sdpMid, sdpMLineIndex} = event.candidate;
      sendSignal({
        type: 'candidate',
        attempt,
        candidate,
        sdpMid,
        sdpMLineIndex,
      });
    }
  });
  connection.addEventListener('track', ({track}) => {
    remoteTracks.push(track);
    if (remoteTracks.length === TRACK_KINDS.length) {
      stream = new platform.MediaStream(remoteTracks);
      onChange();
    }
  });
  connection.addEventListener('connectionstatechange', () => {
    if (connection.connectionState === 'connected') {
      clearTimeout(failureTimer);
    } else if (connection.connectionState === 'disconnected') {
      clearTimeout(failureTimer);
      failureTimer = setTimeout(closeLink, RECOVERY_TIMEOUT_MS);
    }
    onChange();
  });

  return {
    attempt,
    getStream: () => stream,
    isConnected,
    hasFailed: () =>
      isClosed || ['failed', 'closed'].includes(connection.connectionState),
    sendOffer: () =>
      queueOperation(() => {
        TRACK_KINDS.forEach(kind => connection.addTransceiver(kind));
        return sendDescription('offer');
      }),
    receiveSignal: signal => queueOperation(() => applySignal(signal)),
    updateTracks: () => queueOperation(applyTracks),
    detectPoorQuality: async () =>
      isConnected() && connection.getStats().then(isPoorQuality, () => false),
    closeLink,
  };
}
