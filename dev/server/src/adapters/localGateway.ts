import {randomBytes} from 'node:crypto';
import type {
  Charge,
  ChargeRequest,
  PaymentGateway,
  RefundRequest,
} from '@kushalam/backend/adapters';

export const GATEWAY_OUTCOMES = ['succeed', 'fail', 'pending'] as const;
export type GatewayOutcome = (typeof GATEWAY_OUTCOMES)[number];

const STATE_BY_OUTCOME = {
  succeed: 'success',
  fail: 'failed',
  pending: 'pending',
} as const;

export interface LocalGateway extends PaymentGateway {
  /** The gateway's own ledger, by idempotency key. It is held in memory. */
  charges: Map<string, Charge & ChargeRequest>;
  refunds: Map<string, RefundRequest & {refundRef: string}>;
  /** Applies to the next new charge, then returns to `succeed`. */
  nextOutcome: GatewayOutcome;
  /** Gives every pending charge this outcome. */
  settlePendingCharges(outcome: GatewayOutcome): void;
}

function createReference(prefix: string): string {
  return `${prefix}${randomBytes(6).toString('hex').toUpperCase()}`;
}

export function createLocalGateway(): LocalGateway {
  const chargesByReference = new Map<string, Charge>();

  const gateway: LocalGateway = {
    charges: new Map(),
    refunds: new Map(),
    nextOutcome: 'succeed',

    createCharge(request) {
      let charge = gateway.charges.get(request.idempotencyKey);
      if (!charge) {
        charge = {
          ...request,
          gatewayRef: createReference('PAY'),
          state: STATE_BY_OUTCOME[gateway.nextOutcome],
        };
        gateway.nextOutcome = 'succeed';
        gateway.charges.set(request.idempotencyKey, charge);
        chargesByReference.set(charge.gatewayRef, charge);
      }
      return Promise.resolve({
        gatewayRef: charge.gatewayRef,
        state: charge.state,
      });
    },

    getCharge(gatewayRef) {
      // A charge from before a restart is no longer in the ledger.
      return Promise.resolve({
        gatewayRef,
        state: chargesByReference.get(gatewayRef)?.state ?? 'failed',
      });
    },

    refundCharge(request) {
      const refund = gateway.refunds.get(request.idempotencyKey) ?? {
        ...request,
        refundRef: createReference('RFD'),
      };
      gateway.refunds.set(request.idempotencyKey, refund);
      return Promise.resolve({refundRef: refund.refundRef});
    },

    settlePendingCharges(outcome) {
      for (const charge of gateway.charges.values()) {
        if (charge.state === 'pending') {
          charge.state = STATE_BY_OUTCOME[outcome];
        }
      }
    },
  };
  return gateway;
}
