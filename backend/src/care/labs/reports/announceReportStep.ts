import {notifyFamily} from '../../../people/notices/sendNotice';
import {createMessage} from '../../../people/notices/templates';
import type {Transaction} from '../../../platform/database';
import {takeReportStep, type LabJob, type ReportStep} from '../labJobs';
import {
  partialReportNotice,
  reportCorrectedNotice,
  reportCorrectedSms,
  reportReadyNotice,
  reportReadySms,
  reportWithdrawnNotice,
  reportWithdrawnSms,
} from './messages';

const TEMPLATES = {
  partial_report: {notice: partialReportNotice, sms: undefined},
  report_ready: {notice: reportReadyNotice, sms: reportReadySms},
  report_corrected: {notice: reportCorrectedNotice, sms: reportCorrectedSms},
  report_withdrawn: {notice: reportWithdrawnNotice, sms: reportWithdrawnSms},
};

/** Puts the step on the booking's timeline and tells the family. Returns the job after the step. */
export async function announceReportStep(
  transaction: Transaction,
  job: LabJob,
  reportStep: ReportStep,
): Promise<LabJob> {
  const updatedJob = await takeReportStep(transaction, job, reportStep);
  // No other part follows if the remaining tests were refunded.
  const isLastPart =
    reportStep.step === 'partial_report' &&
    updatedJob.booking.status === 'report_ready';
  const {notice, sms} =
    TEMPLATES[isLastPart ? 'report_ready' : reportStep.step];
  const patientName = job.patient.name;
  await notifyFamily(transaction, job.patient.id, {
    notice: createMessage(notice, {
      patientName,
      testNames: job.title,
      labName: job.lab.name,
    }),
    sms: sms && createMessage(sms, {patientName}),
    target:
      reportStep.step === 'report_withdrawn'
        ? {type: 'booking', id: job.booking.id}
        : {type: 'record', id: reportStep.recordId},
  });
  return updatedJob;
}
