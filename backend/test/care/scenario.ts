import {
  bookConsult,
  createDoctor,
  recordJoins,
  type DoctorDetails,
  type SlotOrder,
} from '@kushalam/dev-server/actions/consults';
import {payBooking} from '@kushalam/dev-server/actions/bookings';
import type {Person} from '@kushalam/dev-server/actions/people';
import {addRecord, getRecord} from '@kushalam/dev-server/actions/reports';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {fileRoutes, getFileId} from '@kushalam/domain/contract/files';
import type {RecordType} from '@kushalam/domain/contract/records';
import {extractText} from 'unpdf';
import {createScenario} from '../bookings/scenario';
import {PNG} from '../records/fixtures';

export const FEE_PAISE = 49900;

/** Adds a doctor. The default consult is the daughter's, for her father, at 16:00 on day 0: 6 hours away. */
export async function createConsultScenario(
  server: DevServer,
  details?: DoctorDetails,
) {
  const scenario = await createScenario(server);
  const {daughter, fatherMemberId, getTime} = scenario;
  const doctor = await createDoctor(server, details);

  async function createHeld(order: Partial<SlotOrder> = {}) {
    const {id} = await bookConsult(daughter, doctor, {
      memberId: fatherMemberId,
      startsAt: getTime(0, '16:00'),
      ...order,
    });
    return id;
  }

  async function createConfirmed(order?: Partial<SlotOrder>) {
    const id = await createHeld(order);
    await payBooking(daughter, id);
    return id;
  }

  async function createStarted(order?: Partial<SlotOrder>) {
    const id = await createConfirmed(order);
    await scenario.advanceTo(0, '16:00');
    await recordJoins(server, id, [daughter, doctor]);
    return id;
  }

  return {...scenario, doctor, createHeld, createConfirmed, createStarted};
}

let uploadCount = 0;

export function addPhoto(
  person: Person,
  memberId: string,
  type: RecordType = 'document',
) {
  const bytes = Buffer.concat([PNG, Buffer.from(String(++uploadCount))]);
  return addRecord(person, bytes, {
    memberId,
    type,
    title: 'Photo',
    date: '2026-12-01',
  });
}

export async function getDownloadStatus(
  person: Person,
  {fileUrl}: {fileUrl: string | null},
) {
  const response = await person.send(fileRoutes.downloadFile, {
    params: {id: getFileId(fileUrl!)},
  });
  await response.arrayBuffer();
  return response.status;
}

export async function readRecordText(person: Person, recordId: string | null) {
  const {file} = await getRecord(person, recordId!);
  const response = await person.send(fileRoutes.downloadFile, {
    params: {id: file!.id},
  });
  const {text} = await extractText(
    new Uint8Array(await response.arrayBuffer()),
    {mergePages: true},
  );
  return text.replace(/\s+/g, ' ');
}
