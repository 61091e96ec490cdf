import {createCollectedBooking} from '@kushalam/dev-server/actions/bookings';
import {createFamily} from '@kushalam/dev-server/actions/family';
import {createProvider} from '@kushalam/dev-server/actions/people';
import {uploadFile} from '@kushalam/dev-server/actions/reports';
import type {ApiClient} from '@kushalam/dev-server/apiClient';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {reportRoutes} from '@kushalam/domain/contract/reports';
import {createBlankPdf} from '../records/fixtures';

/** A new family and a new lab, which has collected the father's sample. */
export async function createCollectedVisit(
  server: DevServer,
  testIds = ['diabetes_panel'],
) {
  const family = await createFamily(server);
  const lab = await createProvider(server);
  const {id: bookingId} = await createCollectedBooking(family.daughter, lab, {
    memberId: family.fatherMemberId,
    testIds,
  });
  return {...family, lab, bookingId};
}

export function getDraft(lab: ApiClient, bookingId: string, query = {}) {
  return lab.call(reportRoutes.getReportDraft, {
    params: {id: bookingId},
    query,
  });
}

export function publishFile(
  lab: ApiClient,
  bookingId: string,
  body: object,
  headers = {},
) {
  return lab.call(reportRoutes.publishReport, {
    params: {id: bookingId},
    body,
    headers,
  });
}

/** Publishes a scan with rows that the lab typed. */
export async function publishRows(
  lab: ApiClient,
  bookingId: string,
  rows: object[],
  body = {},
) {
  const {fileUrl} = await uploadFile(lab, await createBlankPdf());
  return publishFile(lab, bookingId, {fileUrl, rows, ...body});
}

export async function listNotices(person: ApiClient, kind: string) {
  const {items} = await person.call(noticeRoutes.listNotices, {
    query: {limit: 100},
  });
  return items.filter(notice => notice.kind === kind);
}

export async function listSms(
  server: DevServer,
  {phone}: {phone: string},
  template: string,
) {
  await server.runDueWork();
  return server.smsSender
    .listSms(phone)
    .filter(sms => sms.template === template);
}
