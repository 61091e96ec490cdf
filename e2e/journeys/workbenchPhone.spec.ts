import {signUp} from '@kushalam/dev-server/actions/people';
import {addRecord} from '@kushalam/dev-server/actions/reports';
import {
  createOldReportPdf,
  expectPdfDrawn,
  openLabReport,
  openRecords,
} from '../support/records';
import {expect, test} from '../support/test';

test('a phone-sized window shows the app alone', async ({openPreview}) => {
  const page = await openPreview({}, {viewport: {width: 390, height: 844}});

  await expect(page.getByTestId('emergency-banner')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('airplane mode closes the open socket', async ({server, openPhone}) => {
  const phone = await openPhone({person: await signUp(server)});
  await phone.restartOffline();
  const [socket] = await Promise.all([
    phone.page.waitForEvent('websocket'),
    phone.setAirplaneMode(false),
  ]);
  expect(socket.isClosed()).toBe(false);

  await phone.setAirplaneMode(true);

  await expect.poll(() => socket.isClosed()).toBe(true);
});

test('airplane mode fails requests, also after a restart', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  const requestHealth = () =>
    phone.page.evaluate(
      url =>
        new Promise(resolve => {
          const request = new XMLHttpRequest();
          request.onload = request.onerror = event => resolve(event.type);
          request.open('GET', url);
          request.send();
        }),
      `${server.url}/health`,
    );
  expect(await requestHealth()).toBe('load');

  await phone.restartOffline();

  expect(await requestHealth()).toBe('error');
});

test('a phone with text at 200% shows larger text', async ({openPhone}) => {
  async function measureNumberHeight(fontScale: number) {
    const {page} = await openPhone({fontScale});
    const box = await page
      .getByTestId('emergency-banner')
      .getByText('112')
      .boundingBox();
    return box?.height ?? NaN;
  }

  expect(
    (await measureNumberHeight(2)) / (await measureNumberHeight(1)),
  ).toBeCloseTo(2, 1);
});

test('a PDF page is drawn whole', async ({server, openPhone}) => {
  const person = await signUp(server);
  await addRecord(
    person,
    await createOldReportPdf('2026-03-02', [], person.name),
    {
      memberId: person.memberId,
      title: 'Town Lab',
      type: 'lab_report',
      date: '2026-03-02',
    },
  );
  const phone = await openPhone({person});
  await openRecords(phone.page);
  await openLabReport(phone.page);
  await expectPdfDrawn(phone.page);
  await phone.saveScreenshot('pdf-view');

  const aspectRatio = await phone.page
    .locator('canvas')
    .evaluate(canvas => canvas.height / canvas.width);

  expect(aspectRatio, 'the aspect ratio of A4').toBeCloseTo(Math.SQRT2);
});
