// The rules for status and money, restated from docs/bookings.md without the journey table.

const HOUR_MS = 3_600_000;

const STATUS_AFTER_STEP = {
  paid: 'paid',
  confirmed: 'confirmed',
  collected: 'sample_collected',
  recollection_booked: 'confirmed',
  report_ready: 'report_ready',
};
const CLOSING_STEPS = [
  'cancelled',
  'refund_chosen',
  'lapsed',
  'expired',
  'unaccepted',
  'cancelled_by_operations',
];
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
  'cancelled_by_operations',
];
const FAULT_CLEARING_STEPS = ['confirmed', 'collected', ...MISSED_VISIT_STEPS];

function getRefundFraction(steps: string[], hoursBeforeStart: number) {
  const findLastIndex = (names: string[]) =>
    steps.findLastIndex(step => names.includes(step));
  if (
    findLastIndex(PROVIDER_FAULT_STEPS) > findLastIndex(FAULT_CLEARING_STEPS)
  ) {
    return 1;
  }
  if (
    findLastIndex(['collected', ...MISSED_VISIT_STEPS]) >= 0 ||
    hoursBeforeStart <= 0
  ) {
    return 0;
  }
  return hoursBeforeStart >= 4 ? 1 : 0.5;
}

function isClosing(steps: string[]) {
  const step = steps.at(-1)!;
  if (MISSED_VISIT_STEPS.includes(step)) {
    return steps.filter(other => MISSED_VISIT_STEPS.includes(other)).length > 1;
  }
  return (
    CLOSING_STEPS.includes(step) ||
    (RELEASING_STEPS.includes(step) && steps.includes('collected'))
  );
}

/** Returns the status, the money kept and the money owed back that a booking's events imply. */
export function replayTimeline(createdBooking, events) {
  const {items, amountPaise} = createdBooking;
  let {startsAt, status} = createdBooking;
  let keptPaise = 0;
  let owedPaise = 0;
  let reportedIds: string[] = [];
  const refundedIds: string[] = [];
  const steps: string[] = [];

  function refund(paise: number) {
    keptPaise -= paise;
    owedPaise += paise;
  }

  for (const {step, detail, occurredAt} of events) {
    steps.push(step);
    startsAt = detail.window?.startsAt ?? startsAt;
    reportedIds =
      {
        partial_report: detail.deliveredItemIds,
        report_ready: items.map(item => item.id),
        report_withdrawn: [],
      }[step] ?? reportedIds;
    if (step === 'paid' || step === 'paid_late') {
      keptPaise += amountPaise;
    }
    if (step === 'paid_late' || step === 'refund_granted') {
      refund(detail.amountPaise);
    }

    if (isClosing(steps)) {
      const openItems = items.filter(
        ({id}) => !reportedIds.includes(id) && !refundedIds.includes(id),
      );
      const openPaise = openItems.reduce(
        (sum, item) => sum + item.pricePaise,
        0,
      );
      const fraction = getRefundFraction(
        steps,
        (Date.parse(startsAt) - Date.parse(occurredAt)) / HOUR_MS,
      );
      const refundPaise = Math.min(Math.ceil(openPaise * fraction), keptPaise);
      refund(refundPaise);
      refundedIds.push(...openItems.map(item => item.id));
      status =
        refundPaise > 0 && reportedIds.length > 0
          ? 'report_ready'
          : 'cancelled';
    } else if (
      [...RELEASING_STEPS, ...MOVING_STEPS].includes(step) &&
      steps.includes('paid')
    ) {
      status = steps.includes('collected') ? 'confirmed' : 'paid';
    } else if (status === 'cancelled' && step === 'refund_completed') {
      const countSteps = (name: string) =>
        steps.filter(other => other === name).length;
      status =
        countSteps('refund_started') === countSteps('refund_completed')
          ? 'refunded'
          : status;
    } else if (status === 'report_ready' && step === 'report_withdrawn') {
      status = 'sample_collected';
    } else if (status !== 'cancelled' && status !== 'refunded') {
      status = STATUS_AFTER_STEP[step] ?? status;
    }
  }
  return {status, keptPaise, owedPaise};
}
