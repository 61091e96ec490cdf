import {z} from 'zod';
import {idSchema} from './fields';
import type {SocketRequest} from './socketRequest';

const CALL_ROLES = ['patient', 'doctor', 'nutritionist'] as const;

const MAX_SDP_LENGTH = 32_000;
const MAX_CANDIDATE_LENGTH = 1000;

/** Each join gets a higher id. Of two peers, the one with the higher id makes the offer. */
const peerIdSchema = z.int().positive();

const protocolTextSchema = z.string().regex(/^[ -~\r\n\t]*$/);

const signalSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['offer', 'answer']),
    /** Counts the offerer's connections, so that a late signal for a replaced one is ignored. */
    attempt: z.int(),
    sdp: protocolTextSchema.max(MAX_SDP_LENGTH, 'too_long'),
  }),
  z.object({
    type: z.literal('candidate'),
    attempt: z.int(),
    candidate: protocolTextSchema.max(MAX_CANDIDATE_LENGTH, 'too_long'),
    sdpMid: protocolTextSchema.max(32, 'too_long').nullable(),
    sdpMLineIndex: z.int().nonnegative().nullable(),
  }),
]);
export type CallSignal = z.infer<typeof signalSchema>;

export interface CallSignalEvent {
  fromPeerId: number;
  toPeerId: number;
  signal: CallSignal;
}

const mediaStateSchema = z.object({
  isMicrophoneOn: z.boolean(),
  isCameraOn: z.boolean(),
  /** The peer measured a poor connection. It sends no video, and is sent none. */
  hasPoorNetwork: z.boolean(),
});
export type MediaState = z.infer<typeof mediaStateSchema>;

const callPeerSchema = z.object({
  id: peerIdSchema,
  name: z.string(),
  /** False if the peer has stopped sending `call.sync`. */
  isOnline: z.boolean(),
  media: mediaStateSchema,
});
export type CallPeer = z.infer<typeof callPeerSchema>;

const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string().optional(),
  credential: z.string().optional(),
});
export type IceServer = z.infer<typeof iceServerSchema>;

const callSessionSchema = z.object({
  peerId: peerIdSchema,
  iceServers: z.array(iceServerSchema),
});
export type CallSession = z.infer<typeof callSessionSchema>;

const ownPeerSchema = z.object({bookingId: idSchema, peerId: peerIdSchema});

export const callRequests = {
  /** Records attendance, and replaces the user's earlier peer in this call. */
  joinCall: {
    name: 'call.join',
    access: CALL_ROLES,
    payload: z.object({bookingId: idSchema}),
    response: callSessionSchema,
  },
  /** The heartbeat. Reports this peer's media and returns the other peers. */
  syncCall: {
    name: 'call.sync',
    access: CALL_ROLES,
    payload: ownPeerSchema.extend({media: mediaStateSchema}),
    response: z.object({peers: z.array(callPeerSchema)}),
  },
  sendSignal: {
    name: 'call.signal',
    access: CALL_ROLES,
    payload: ownPeerSchema.extend({
      toPeerId: peerIdSchema,
      signal: signalSchema,
    }),
  },
  leaveCall: {name: 'call.leave', access: CALL_ROLES, payload: ownPeerSchema},
} satisfies Record<string, SocketRequest>;
