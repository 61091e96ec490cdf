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
import type {Person} from '@kushalam/dev-server/actions/people';
import {uploadFile, withdrawReport} from '@kushalam/dev-server/actions/reports';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import type {Booking} from '@kushalam/domain/contract/bookings';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {reportRoutes} from '@kushalam/domain/contract/reports';
import {createRow, PNG} from '../../records/fixtures';
import {runOpsCommand} from '../runOpsCommand';

export interface ActionInput {
  server: DevServer;
  booking: Booking;
  relative: Person;
  /** The booking's lab, or either lab if it has none. */
  lab: Person;
  /** A random integer for the action's own choices. */
  variant: number;
}

type Actions = Record<string, (input: ActionInput) => Promise<unknown>>;

// A photographed report needs no reading, which keeps a run fast.
async function publishPhoto({booking, lab, variant}: ActionInput) {
  const {fileUrl} = await uploadFile(lab, PNG, 'report.png');
  const owedIds = booking.items
    .filter(item => item.state !== 'delivered')
    .map(item => item.id);
  return lab.call(reportRoutes.publishReport, {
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

async function correctValue({booking, lab, variant}: ActionInput) {
  const params = {id: booking.id};
  const {published} = await lab.call(reportRoutes.getReportDraft, {params});
  const baseVersion = published?.version ?? 1;
  const rows = [createRow('Lipase', `${variant}.${baseVersion}`, 'U/L')];
  return lab.call(reportRoutes.correctReport, {
    params,
    body: {baseVersion, reason: 'Typing error', rows},
  });
}

const moveVisit = ({relative, booking}: ActionInput) =>
  rescheduleBooking(relative, booking.id);
const cancel = ({relative, booking}: ActionInput) =>
  cancelBooking(relative, booking.id);

export const FAMILY_ACTIONS: Actions = {
  pay: ({server, relative, booking, variant}) => {
    server.gateway.nextOutcome = [
      'succeed',
      'succeed',
      'succeed',
      'fail',
      'pending',
    ][variant % 5];
    return payBooking(relative, booking.id);
  },
  reschedule: moveVisit,
  new_window: moveVisit,
  recollect: moveVisit,
  change_provider: ({relative, booking}) =>
    rescheduleBooking(relative, booking.id, {changeProvider: true}),
  cancel,
  refund: cancel,
};

export const LAB_ACTIONS: Actions = {
  accept: ({lab, booking}) => acceptOffer(lab, booking.id),
  decline: ({lab, booking: {id}}) =>
    lab.call(jobRoutes.declineOffer, {params: {id}}),
  drop: ({lab, booking: {id}}) =>
    lab.call(jobRoutes.dropJob, {params: {id}, body: {reason: 'No collector'}}),
  start_trip: ({lab, booking}) => startTrip(lab, booking.id),
  nobody_home: ({lab, booking: {id}}) =>
    lab.call(jobRoutes.reportNobodyHome, {params: {id}}),
  not_fasting: ({lab, booking: {id}}) =>
    lab.call(jobRoutes.reportNotFasting, {params: {id}}),
  collect_sample: ({lab, booking}) => collectSample(lab, booking.id),
  receive_sample: ({lab, booking}) => receiveSample(lab, booking.id),
  reject_sample: ({lab, booking}) => rejectSample(lab, booking.id),
  async delay({lab, booking: {id, createdAt}}) {
    const {delayOptions} = await lab.call(jobRoutes.getJob, {params: {id}});
    return lab.call(jobRoutes.delayJob, {
      params: {id},
      body: {dueAt: delayOptions.at(-1) ?? createdAt, reason: 'Traffic'},
    });
  },
  publish_report: publishPhoto,
  correct_report: correctValue,
  withdraw_report: ({lab, booking}) =>
    withdrawReport(lab, booking.id, booking.recordId ?? booking.id),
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
  async reject_lab({server, lab}) {
    await runOpsCommand(server, 'provider', 'reject', lab.phone);
    await runOpsCommand(server, 'provider', 'verify', lab.phone);
  },
};
