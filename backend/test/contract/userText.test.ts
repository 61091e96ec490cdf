import {createConfirmedBooking} from '@kushalam/dev-server/actions/bookings';
import {saveAddress} from '@kushalam/dev-server/actions/family';
import {
  createPhoneNumber,
  createProvider,
  signUp,
} from '@kushalam/dev-server/actions/people';
import {addRecord, uploadFile} from '@kushalam/dev-server/actions/reports';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {fileRoutes} from '@kushalam/domain/contract/files';
import {recordRoutes} from '@kushalam/domain/contract/records';
import {extractText} from 'unpdf';
import {expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';
import {HOSTILE_TEXT} from './malformedValues';

const STORED_TEXT = `a'";--%_\\)$1 X:`;

const server = await setUpServer();
const user = await signUp(server, {name: HOSTILE_TEXT});
const {memberId} = user;
await saveAddress(user, {line: `${HOSTILE_TEXT}\r\nEND:VEVENT`});
const booking = await createConfirmedBooking(
  user,
  await createProvider(server),
  {memberId},
);
const params = {id: booking.id};

test('a search matches quotes and wildcards literally', async () => {
  for (const title of [HOSTILE_TEXT, 'X-ray']) {
    await addRecord(user, `%PDF-1.7\n${title}`, {
      memberId,
      title,
      type: 'document',
      date: '2026-12-01',
    });
  }
  const {items} = await user.call(recordRoutes.listRecords, {
    query: {search: HOSTILE_TEXT},
  });
  expect(items.map(record => record.title)).toEqual([STORED_TEXT]);
});

test("a file's name adds no header to its download", async () => {
  const {id} = await uploadFile(user, '%PDF-1.7\n', `${HOSTILE_TEXT} 1.pdf`);
  const {status, headers} = await user.send(fileRoutes.downloadFile, {
    params: {id},
  });
  expect([status, headers.get('X')]).toEqual([200, null]);
});

test('a name stays text in an SMS', async () => {
  const phone = createPhoneNumber();
  await user.call(familyRoutes.addMember, {
    body: {name: 'Ramarao', dob: '1954-08-15', relation: 'father', phone},
  });
  await server.runDueWork();
  expect(server.smsSender.listSms(phone)[0].text).toContain(STORED_TEXT);
});

test('a name stays text in a PDF', async () => {
  await server.runDueWork();
  const response = await user.send(bookingRoutes.getBookingReceipt, {params});
  const {text} = await extractText(
    new Uint8Array(await response.arrayBuffer()),
  );
  expect(text[0]).toContain(STORED_TEXT);
});

test('an address adds no line to a calendar file', async () => {
  const response = await user.send(bookingRoutes.getBookingCalendar, {params});
  expect((await response.text()).match(/^(X:|END:VEVENT)/gm)).toEqual([
    'END:VEVENT',
  ]);
});
