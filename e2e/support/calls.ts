import {
  createConfirmedConsult,
  createDoctor,
} from '@kushalam/dev-server/actions/consults';
import {createFamily} from '@kushalam/dev-server/actions/family';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {MINUTE_MS} from '@kushalam/domain/time';
import {expect, type Page} from '@playwright/test';
import {getButton} from './bookings';

type MediaKind = 'audio' | 'video';

declare global {
  interface Window {
    peerConnections: RTCPeerConnection[];
  }
}

/** A lost connection takes up to 20 seconds to be noticed and replaced. */
export const CALL_TIMEOUT = {timeout: 45_000};

/** Books a consult for Ramarao and moves the clock to 4 minutes before it. */
export async function createOpenConsult(server: DevServer) {
  const family = await createFamily(server);
  const doctor = await createDoctor(server);
  const {id, startsAt} = await createConfirmedConsult(family.daughter, doctor, {
    memberId: family.fatherMemberId,
  });
  const minutesToStart =
    (Date.parse(startsAt!) - server.clock.now().getTime()) / MINUTE_MS;
  await server.advanceClock(Math.round(minutesToStart) - 4);
  return {...family, doctor, bookingId: id};
}

/** Lists the page's peer connections in `peerConnections`, and keeps their traffic on loopback. */
async function observeConnections(page: Page) {
  await page.evaluate(() => {
    window.peerConnections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        window.peerConnections.push(this);
      }

      override async addIceCandidate(candidate?: RTCIceCandidateInit | null) {
        if (candidate?.candidate?.includes(' 127.0.0.1 ')) {
          await super.addIceCandidate(candidate);
        }
      }

      // On loopback, `roundTripTime` measures only CPU load, which must not start the fallback to audio.
      override async getStats() {
        const report = await super.getStats();
        return new Map(
          [...report].map(([id, statistic]) => [
            id,
            {...statistic, roundTripTime: 0},
          ]),
        );
      }
    };
  });
}

/** Captures small frames and unprocessed audio, because every phone encodes on the same CPU. */
async function reduceCaptureQuality(page: Page) {
  await page.evaluate(() => {
    const {mediaDevices} = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = ({audio, video} = {}) =>
      getUserMedia({
        audio: audio && {echoCancellation: false},
        video: video && {...(video as object), width: 160, height: 120},
      });
  });
}

/** Goes from either Home to the call room of Ramarao's consult. */
export async function joinCall(page: Page) {
  await observeConnections(page);
  await reduceCaptureQuality(page);
  await getButton(page, /^Ramarao, 72|Ramarao · /)
    .first()
    .click();
  await getButton(page, 'Join call').click();
}

function getReceivedBytes(page: Page, kind: MediaKind) {
  return page.evaluate(async mediaKind => {
    let byteCount = 0;
    for (const connection of window.peerConnections) {
      if (connection.connectionState === 'connected') {
        (await connection.getStats()).forEach(statistic => {
          if (
            statistic.type === 'inbound-rtp' &&
            statistic.kind === mediaKind
          ) {
            byteCount += statistic.bytesReceived;
          }
        });
      }
    }
    return byteCount;
  }, kind);
}

async function listArrivingMedia(page: Page) {
  const kinds: MediaKind[] = ['audio', 'video'];
  const readTotals = () =>
    Promise.all(kinds.map(kind => getReceivedBytes(page, kind)));
  const before = await readTotals();
  await page.waitForTimeout(1000);
  const after = await readTotals();
  return kinds.filter((_kind, index) => after[index]! > before[index]!);
}

/** Waits for a second in which bytes of exactly these kinds arrive. */
export async function expectMedia(page: Page, kinds: MediaKind[]) {
  await expect.poll(() => listArrivingMedia(page), CALL_TIMEOUT).toEqual(kinds);
}

/** Returns a function that has Chromium drop a share of the page's WebRTC packets. Call it before joining. */
export async function emulatePacketLoss(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  const setLossPercent = (packetLoss: number) =>
    session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 1,
      downloadThroughput: -1,
      uploadThroughput: -1,
      packetLoss,
    });
  await setLossPercent(0);
  return setLossPercent;
}
