import {
  acceptOffer,
  cancelBooking,
  collectSample,
  payBooking,
  receiveSample,
  rejectSample,
  rescheduleBooking,
  startTrip,
} from '@kushalam/dev-server/actions/bookings';
import {recordJoins} from '@kushalam/dev-server/actions/consults';
import {acceptQuote} from '@kushalam/dev-server/actions/medicines';
import {payWithCredit} from '@kushalam/dev-server/actions/packages';
import type {Person} from '@kushalam/dev-server/actions/people';
import {uploadFile, withdrawReport} from '@kushalam/dev-server/actions/reports';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {findUsableCredit} from '@kushalam/domain/care/credits';
import {bookingRoutes, type Booking} from '@kushalam/domain/contract/bookings';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {packageRoutes} from '@kushalam/domain/contract/packages';
import {reportRoutes} from '@kushalam/domain/contract/reports';
import {createRow, PNG} from '../../records/fixtures';
import {runOpsCommand} from '../../support/runOpsCommand';

export interface ActionInput {
  server: DevServer;
  booking: Booking;
  relative: Person;
  /** The booking's provider, or either provider if it has none. */
  provider: Person;
  /** A random integer for the action's own choices. */
  variant: number;
}

export type Actions = Record<string, (input: ActionInput) => Promise<unknown>>;

// A photographed report needs no reading, which keeps a run fast.
async function publishPhoto({booking, provider, variant}: ActionInput) {
  const {fileUrl} = await uploadFile(provider, PNG, 'report.png');
  const owedIds = booking.items
    .filter(item => item.state !== 'delivered')
    .map(item => item.id);
  return provider.call(reportRoutes.publishReport, {
    params: {id: booking.id},
    body: {
      fileUrl,
      rows: [],
      pendingTestIds: owedIds.slice(variant % 3),
      confirmNameMismatch: true,
      confirmDuplicateFile: true,
    },
  });
}

async function correctValue({booking, provider, variant}: ActionInput) {
  const params = {id: booking.id};
  const {published} = await provider.call(reportRoutes.getReportDraft, {
    params,
  });
  const baseVersion = published?.version ?? 1;
  const rows = [createRow('Lipase', `${variant}.${baseVersion}`, 'U/L')];
  return provider.call(reportRoutes.correctReport, {
    params,
    body: {baseVersion, reason: 'Typing error', rows},
  });
}

const moveVisit = ({relative, booking}: ActionInput) =>
  rescheduleBooking(relative, booking.id);
const cancel = ({relative, booking}: ActionInput) =>
  cancelBooking(relative, booking.id);

export const FAMILY_ACTIONS: Actions = {
  async pay({server, relative, booking, variant}) {
    const {credits} = await relative.call(packageRoutes.listPackages);
    const use = {
      type: booking.type,
      itemIds: booking.items.map(item => item.id),
    };
    if (findUsableCredit(credits, use)) {
      return payWithCredit(relative, booking.id);
    }
    server.gateway.nextOutcome = [
      'succeed',
      'succeed',
      'succeed',
      'fail',
      'pending',
    ][variant % 5];
    return payBooking(relative, booking.id);
  },
  choose_quote({relative, booking, variant}) {
    const quotes = booking.order?.quotes ?? [];
    return acceptQuote(
      relative,
      quotes[variant % quotes.length]?.id ?? booking.id,
    );
  },
  join_call: ({server, relative, booking}) =>
    recordJoins(server, booking.id, [relative]),
  rate: ({relative, booking: {id}}) =>
    relative.call(bookingRoutes.rateConsult, {params: {id}, body: {stars: 4}}),
  reschedule: moveVisit,
  new_window: moveVisit,
  recollect: moveVisit,
  change_provider: ({relative, booking}) =>
    rescheduleBooking(relative, booking.id, {changeProvider: true}),
  cancel,
  refund: cancel,
};

export const VISIT_ACTIONS: Actions = {
  accept: ({provider, booking}) => acceptOffer(provider, booking.id),
  decline: ({provider, booking: {id}}) =>
    provider.call(jobRoutes.declineOffer, {params: {id}}),
  drop: ({provider, booking: {id}}) =>
    provider.call(jobRoutes.dropJob, {
      params: {id},
      body: {reason: 'No collector'},
    }),
  start_trip: ({provider, booking}) => startTrip(provider, booking.id),
  nobody_home: ({provider, booking: {id}}) =>
    provider.call(jobRoutes.reportNobodyHome, {params: {id}}),
  async delay({provider, booking: {id, createdAt}}) {
    const {delayOptions} = await provider.call(jobRoutes.getJob, {
      params: {id},
    });
    return provider.call(jobRoutes.delayJob, {
      params: {id},
      body: {dueAt: delayOptions.at(-1) ?? createdAt, reason: 'Traffic'},
    });
  },
};

export const LAB_ACTIONS: Actions = {
  ...VISIT_ACTIONS,
  not_fasting: ({provider, booking: {id}}) =>
    provider.call(jobRoutes.reportNotFasting, {params: {id}}),
  collect_sample: ({provider, booking}) => collectSample(provider, booking.id),
  receive_sample: ({provider, booking}) => receiveSample(provider, booking.id),
  reject_sample: ({provider, booking}) => rejectSample(provider, booking.id),
  publish_report: publishPhoto,
  correct_report: correctValue,
  withdraw_report: ({provider, booking}) =>
    withdrawReport(provider, booking.id, booking.recordId ?? booking.id),
};

function runBookingCommand(
  {server, booking}: ActionInput,
  command: string,
  ...options: string[]
) {
  return runOpsCommand(
    server,
    'booking',
    command,
    booking.reference,
    '--reason',
    'Complaint',
    ...options,
  );
}

export const OPERATIONS_ACTIONS: Actions = {
  reassign: input => runBookingCommand(input, 'reassign'),
  refund_all: input => runBookingCommand(input, 'refund'),
  refund_part: input =>
    runBookingCommand(input, 'refund', '--amount', '100.01'),
  async reject_provider({server, provider}) {
    await runOpsCommand(server, 'provider', 'reject', provider.phone);
    await runOpsCommand(server, 'provider', 'verify', provider.phone);
  },
};
