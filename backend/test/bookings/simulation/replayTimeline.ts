// The rules for status and money, restated from docs/bookings.md without the journey table.

const HOUR_MS = 3_600_000;

const STATUS_AFTER_STEP = {
  paid: 'paid',
  confirmed: 'confirmed',
  collected: 'sample_collected',
  recollection_booked: 'confirmed',
  report_ready: 'report_ready',
  call_started: 'in_progress',
  checked_in: 'in_progress',
  consult_completed: 'completed',
  checked_out: 'completed',
  delivered: 'completed',
};
const CLOSING_STEPS = [
  'cancelled',
  'refund_chosen',
  'lapsed',
  'expired',
  'unaccepted',
  'cancelled_by_operations',
  'patient_absent',
  'provider_absent',
  'note_missing',
  'unquoted',
];
const STARTING_STEPS = [
  'collected',
  'call_started',
  'checked_in',
  'dispatched',
];
const JOINING_STEPS = ['patient_joined', 'provider_joined'];
const ON_DEMAND_TYPES = ['consult_now', 'medicine'];
/** The family chose the provider, so the booking is never offered to another. */
const FIXED_PROVIDER_TYPES = ['consult', 'medicine'];
const RELEASING_STEPS = ['dropped', 'provider_unverified', 'reassigned'];
const MOVING_STEPS = ['rescheduled', 'new_window_booked', 'provider_changed'];
const MISSED_VISIT_STEPS = ['nobody_home', 'not_fasting'];
const PROVIDER_FAULT_STEPS = [
  ...RELEASING_STEPS,
  'declined_by_all',
  'unaccepted',
  'visit_overdue',
  'report_overdue',
  'sample_rejected',
  'provider_absent',
  'note_missing',
  'note_overdue',
  'delivery_overdue',
  'cancelled_by_operations',
];
const FAULT_CLEARING_STEPS = [
  'confirmed',
  'collected',
  'checked_in',
  ...MISSED_VISIT_STEPS,
];

function getRefundFraction(steps: string[], hoursBeforeStart: number) {
  const findLastIndex = (names: string[]) =>
    steps.findLastIndex(step => names.includes(step));
  if (
    findLastIndex(PROVIDER_FAULT_STEPS) > findLastIndex(FAULT_CLEARING_STEPS)
  ) {
    return 1;
  }
  if (
    findLastIndex([
      'patient_absent',
      ...STARTING_STEPS,
      ...MISSED_VISIT_STEPS,
    ]) >= 0 ||
    hoursBeforeStart <= 0
  ) {
    return 0;
  }
  return hoursBeforeStart >= 4 ? 1 : 0.5;
}

function isClosing(steps: string[], hasFixedProvider: boolean) {
  const step = steps.at(-1)!;
  if (MISSED_VISIT_STEPS.includes(step)) {
    return steps.filter(other => MISSED_VISIT_STEPS.includes(other)).length > 1;
  }
  return (
    CLOSING_STEPS.includes(step) ||
    (RELEASING_STEPS.includes(step) && hasFixedProvider)
  );
}

function isSecondJoin(steps: string[], step: string) {
  return (
    JOINING_STEPS.includes(step) &&
    steps
      .slice(steps.lastIndexOf('confirmed'))
      .some(other => JOINING_STEPS.includes(other))
  );
}

/** Returns the status, the money kept and the money owed back that a booking's events imply. */
export function replayTimeline(createdBooking, events) {
  const {type} = createdBooking;
  let {items, startsAt, status} = createdBooking;
  let keptPaise = 0;
  let owedPaise = 0;
  let holdsCredit = false;
  let reportedIds: string[] = [];
  const refundedIds: string[] = [];
  const steps: string[] = [];

  function refund(paise: number) {
    keptPaise -= paise;
    owedPaise += paise;
  }

  for (const {step: eventStep, detail, occurredAt} of events) {
    const step = isSecondJoin(steps, eventStep) ? 'call_started' : eventStep;
    steps.push(step);
    const hasFixedProvider =
      FIXED_PROVIDER_TYPES.includes(type) ||
      steps.some(other => STARTING_STEPS.includes(other));
    if (step === 'quote_accepted') {
      items = [{...items[0], pricePaise: detail.amountPaise}];
    }
    startsAt = detail.window?.startsAt ?? startsAt;
    reportedIds =
      {
        partial_report: detail.deliveredItemIds,
        report_ready: items.map(item => item.id),
        report_withdrawn: [],
      }[step] ?? reportedIds;
    if (detail.method === 'credit' || step === 'credit_granted') {
      holdsCredit = step === 'paid';
    } else if (step === 'paid' || step === 'paid_late') {
      keptPaise += detail.amountPaise;
    }
    if (step === 'paid_late' || step === 'refund_granted') {
      refund(detail.amountPaise);
    }

    const openItems = items.filter(
      ({id}) => !reportedIds.includes(id) && !refundedIds.includes(id),
    );
    if (isClosing(steps, hasFixedProvider)) {
      const openPaise = openItems.reduce(
        (sum, item) => sum + item.pricePaise,
        0,
      );
      const fraction = getRefundFraction(
        steps,
        ON_DEMAND_TYPES.includes(type)
          ? Infinity
          : (Date.parse(startsAt) - Date.parse(occurredAt)) / HOUR_MS,
      );
      const refundPaise = Math.min(Math.ceil(openPaise * fraction), keptPaise);
      refund(refundPaise);
      holdsCredit &&= fraction < 1 || openItems.length === 0;
      refundedIds.push(...openItems.map(item => item.id));
      status = reportedIds.length > 0 ? 'report_ready' : 'cancelled';
    } else if (
      [...RELEASING_STEPS, ...MOVING_STEPS].includes(step) &&
      steps.includes('paid')
    ) {
      status = hasFixedProvider ? 'confirmed' : 'paid';
    } else if (
      status === 'cancelled' &&
      ['refund_completed', 'credit_restored'].includes(step)
    ) {
      const countSteps = (name: string) =>
        steps.filter(other => other === name).length;
      status =
        countSteps('refund_started') === countSteps('refund_completed')
          ? 'refunded'
          : status;
    } else if (status === 'report_ready' && step === 'report_withdrawn') {
      status = 'sample_collected';
    } else if (
      status === 'sample_collected' &&
      step === 'partial_report' &&
      openItems.length === 0
    ) {
      status = 'report_ready';
    } else if (status !== 'cancelled' && status !== 'refunded') {
      status = STATUS_AFTER_STEP[step] ?? status;
    }
  }
  return {status, keptPaise, owedPaise, holdsCredit};
}
