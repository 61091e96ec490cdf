import type {
  CallPeer,
  CallSession,
  CallSignal,
} from '@kushalam/domain/contract/calls';
import type {RemotePeer} from '../calls';
import {createPeerLink, type OutgoingTracks, type PeerLink} from './peerLink';
import type {WebRtcPlatform} from './platform';

interface PeerMeshOptions extends CallSession {
  getTracks: () => OutgoingTracks;
  sendSignal: (toPeerId: number, signal: CallSignal) => void;
  onChange: () => void;
}

/** A direct connection to each other peer of a call. */
export interface PeerMesh {
  /** Closes the links to peers who are not listed, and offers to those without a working link. */
  setPeers: (peers: CallPeer[]) => void;
  listPeers: () => RemotePeer[];
  receiveSignal: (fromPeerId: number, signal: CallSignal) => void;
  updateTracks: () => void;
  detectPoorQuality: () => Promise<boolean>;
}

export function createPeerMesh(
  platform: WebRtcPlatform,
  options: PeerMeshOptions,
): PeerMesh {
  const links = new Map<number, PeerLink>();
  const onceConnectedPeerIds = new Set<number>();
  let peers: CallPeer[] = [];
  let offerCount = 0;

  function getTracks(peerId: number): OutgoingTracks {
    const [audio, video] = options.getTracks();
    const peer = peers.find(({id}) => id === peerId);
    return [audio, peer?.media.hasPoorNetwork ? null : video];
  }

  function replaceLink(peerId: number, attempt: number): PeerLink {
    links.get(peerId)?.closeLink();
    const link = createPeerLink(platform, {
      attempt,
      iceServers: options.iceServers,
      getTracks: () => getTracks(peerId),
      sendSignal: signal => options.sendSignal(peerId, signal),
      onChange() {
        if (link.isConnected()) {
          onceConnectedPeerIds.add(peerId);
        }
        options.onChange();
      },
    });
    links.set(peerId, link);
    return link;
  }

  function getStatus(peerId: number): RemotePeer['status'] {
    if (links.get(peerId)?.isConnected()) {
      return 'connected';
    }
    return onceConnectedPeerIds.has(peerId) ? 'reconnecting' : 'connecting';
  }

  function updateTracks(): void {
    links.forEach(link => link.updateTracks());
  }

  return {
    setPeers(nextPeers) {
      peers = nextPeers;
      for (const [peerId, link] of links) {
        if (!peers.some(({id}) => id === peerId)) {
          link.closeLink();
          links.delete(peerId);
        }
      }
      for (const {id, isOnline} of peers) {
        const needsLink = links.get(id)?.hasFailed() ?? true;
        if (needsLink && isOnline && options.peerId > id) {
          offerCount += 1;
          replaceLink(id, offerCount).sendOffer();
        }
      }
      updateTracks();
    },
    // Media can outlast a peer's connection to the server.
    listPeers: () =>
      peers
        .filter(({id, isOnline}) => isOnline || getStatus(id) === 'connected')
        .map(({id, name, media}) => ({
          id,
          name,
          media,
          status: getStatus(id),
          stream: links.get(id)?.getStream() ?? null,
        })),
    receiveSignal(fromPeerId, signal) {
      const link =
        signal.type === 'offer'
          ? replaceLink(fromPeerId, signal.attempt)
          : links.get(fromPeerId);
      if (link?.attempt === signal.attempt) {
        link.receiveSignal(signal);
      }
    },
    updateTracks,
    async detectPoorQuality() {
      const verdicts = await Promise.all(
        [...links.values()].map(link => link.detectPoorQuality()),
      );
      return verdicts.includes(true);
    },
  };
}
