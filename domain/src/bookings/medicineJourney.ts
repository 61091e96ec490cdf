import {addMinutes, DAY_MINUTES} from '../time';
import {
  CHECKOUT_STAGES,
  COMPLETED_STAGE,
  PAYMENT_WAIT,
  UNFINISHED_TRANSITIONS,
} from './checkoutSteps';
import {MEDICINE_TEXTS} from './data/medicineTexts';
import {
  CLOSE,
  STAY,
  type Journey,
  type StageDefinition,
  type StepDefinition,
  type Wait,
} from './journey';
import {
  COMPLETION_STEP,
  createOnDemandConfirmation,
  DELAY_STEP,
  OVERDUE_STEP,
  PRE_ACCEPTED_STAGE,
  PROVIDER_STEPS,
  SERVICE_START_STEP,
} from './providerSteps';

// Until payment, `startsAt` is when the accepted quote expires and `endsAt` is when the last one does.

const QUOTE_VALIDITY_MINUTES = DAY_MINUTES;
const DELIVERY_MINUTES = DAY_MINUTES;

const MEDICINE_STEPS = {
  ...PROVIDER_STEPS,
  quote_received: {
    by: ['provider'],
    notifies: ['family'],
    update: (state, _detail, now) => {
      const endsAt = addMinutes(now, QUOTE_VALIDITY_MINUTES);
      return state.stage === 'quoted'
        ? {endsAt, dueAt: endsAt, firstDueAt: endsAt, deadlineAt: endsAt}
        : {endsAt};
    },
  },
  quote_accepted: {
    by: ['family'],
    action: 'choose_quote',
    restartsWait: true,
    update: (state, {amountPaise = 0, expiresAt}) => ({
      amountPaise,
      items: state.items.map(item => ({...item, pricePaise: amountPaise})),
      startsAt: new Date(expiresAt ?? state.endsAt),
    }),
  },
  quote_expired: {by: ['system'], isProblem: true},
  unquoted: {by: ['system'], isProblem: true, notifies: ['family']},
  confirmed: createOnDemandConfirmation(DELIVERY_MINUTES),
  packed: {by: ['provider'], action: 'pack_order'},
  dispatched: {
    ...SERVICE_START_STEP,
    action: 'dispatch_order',
    // The promise is the delivery, so a late dispatch stays the pharmacy's fault.
    update: (_state, _detail, now) => ({serviceStartedAt: now}),
  },
  delayed: DELAY_STEP,
  delivery_overdue: OVERDUE_STEP,
  delivered: {...COMPLETION_STEP, action: 'deliver_order'},
} satisfies Record<string, StepDefinition>;

type MedicineStep = keyof typeof MEDICINE_STEPS;
type MedicineStage = keyof typeof MEDICINE_TEXTS.stages;

const DELIVERY_WAIT: Wait<MedicineStep> = {
  step: 'delivered',
  owner: 'provider',
  getDueAt: state => state.endsAt,
  overdueStep: 'delivery_overdue',
  timeoutStep: 'expired',
};

function createDeliveryStage(
  nextMilestone: MedicineStep,
  nextStage: MedicineStage,
): StageDefinition<MedicineStage, MedicineStep> {
  return {
    status: 'confirmed',
    wait: DELIVERY_WAIT,
    nextMilestone,
    transitions: {
      ...UNFINISHED_TRANSITIONS,
      dropped: CLOSE,
      provider_unverified: CLOSE,
      delayed: STAY,
      delivery_overdue: STAY,
      [nextMilestone]: nextStage,
    },
  };
}

export const MEDICINE_JOURNEY: Journey<MedicineStage, MedicineStep> = {
  milestones: [
    'quote_received',
    'quote_accepted',
    'paid',
    'confirmed',
    'packed',
    'dispatched',
    'delivered',
  ],
  isOnDemand: true,
  steps: MEDICINE_STEPS,
  texts: MEDICINE_TEXTS,
  firstStage: 'awaiting_quotes',
  stages: {
    ...CHECKOUT_STAGES,
    awaiting_quotes: {
      status: 'created',
      wait: {
        step: 'quote_received',
        owner: 'provider',
        getDueAt: ({createdAt}) => addMinutes(createdAt, DAY_MINUTES),
        timeoutStep: 'unquoted',
      },
      nextMilestone: 'quote_received',
      transitions: {
        ...UNFINISHED_TRANSITIONS,
        quote_received: 'quoted',
        unquoted: CLOSE,
      },
    },
    quoted: {
      status: 'created',
      wait: {
        step: 'quote_accepted',
        owner: 'family',
        getDueAt: state => state.endsAt,
        timeoutStep: 'lapsed',
      },
      nextMilestone: 'quote_accepted',
      transitions: {
        ...UNFINISHED_TRANSITIONS,
        quote_received: STAY,
        quote_accepted: 'awaiting_payment',
        lapsed: CLOSE,
      },
    },
    awaiting_payment: {
      ...CHECKOUT_STAGES.awaiting_payment,
      wait: {
        ...PAYMENT_WAIT,
        getDueAt: state => state.startsAt,
        timeoutStep: 'quote_expired',
      },
      transitions: {
        ...CHECKOUT_STAGES.awaiting_payment.transitions,
        quote_received: STAY,
        quote_accepted: STAY,
        quote_expired: 'quoted',
      },
    },
    payment_pending: {
      ...CHECKOUT_STAGES.payment_pending,
      transitions: {
        ...CHECKOUT_STAGES.payment_pending.transitions,
        quote_received: STAY,
      },
    },
    awaiting_provider: PRE_ACCEPTED_STAGE,
    confirmed: createDeliveryStage('packed', 'packed'),
    packed: createDeliveryStage('dispatched', 'dispatched'),
    dispatched: createDeliveryStage('delivered', 'completed'),
    completed: COMPLETED_STAGE,
  },
};
