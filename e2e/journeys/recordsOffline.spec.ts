import {revokeConsent} from '@kushalam/dev-server/actions/family';
import {
  correctReport,
  publishReport,
  withdrawReport,
} from '@kushalam/dev-server/actions/reports';
import {expectHeading, getButton} from '../support/bookings';
import {PHONE_ID} from '../support/Phone';
import {
  createCollectedJob,
  expectPdfDrawn,
  getRecordCards,
  getResultCards,
  getText,
  HBA1C,
  openLabReport,
  openRecords,
} from '../support/records';
import {expect, test} from '../support/test';

const HBA1C_VALUE = '7.2';

/** Has the daughter read her father's report, its trend and its file, and return to Home. */
async function cacheReport(server, openPhone) {
  const job = await createCollectedJob(server);
  const {recordId} = await publishReport(job.lab, job.bookingId, {
    valuesByLoinc: {[HBA1C]: HBA1C_VALUE},
  });
  const phone = await openPhone({person: job.daughter});
  const {page} = phone;
  await openRecords(page);
  await openLabReport(page);
  await getResultCards(page).first().click();
  await expectHeading(page, 'What this measures');
  await getButton(page, 'Back').click();
  await getButton(page, "Lab's report").click();
  await expectPdfDrawn(page);
  await phone.restart();
  expect(await inspectStorage(page)).toEqual({hasValue: true, fileCount: 1});
  return {...job, recordId, phone, page};
}

function inspectStorage(page) {
  return page.evaluate(
    async ([value, databaseName]) => {
      const awaitRequest = request =>
        new Promise(resolve => {
          request.onsuccess = () => resolve(request.result);
        });

      const database = await awaitRequest(indexedDB.open(databaseName));

      const fileStore = database.transaction('files').objectStore('files');
      return {
        hasValue: Object.values(localStorage).some(json =>
          json.includes(`"value":"${value}"`),
        ),
        fileCount: await awaitRequest(fileStore.count()),
      };
    },
    [HBA1C_VALUE, `${PHONE_ID}/appFiles`],
  );
}

async function expectReportErased(page) {
  await expect
    .poll(() => inspectStorage(page))
    .toEqual({hasValue: false, fileCount: 0});
}

test('acceptance 10: in airplane mode Records opens cached files, and Book shows the offline message', async ({
  server,
  openPhone,
}) => {
  const {phone, page} = await cacheReport(server, openPhone);
  await phone.restartOffline();

  await getButton(page, 'Lab tests').click();
  await expect(page.getByRole('main')).toContainText("You're offline");
  await getButton(page, 'Back').click();

  await openRecords(page);
  await page.getByRole('radio', {name: 'Lab report'}).click();
  await expect(getRecordCards(page)).toHaveCount(1);
  await openLabReport(page);
  await expect(getResultCards(page).first()).toContainText(HBA1C_VALUE);
  await expect(getText(page, /updated/i)).toBeVisible();
  await phone.saveScreenshot('records-offline');
  await getButton(page, "Lab's report").click();
  await expectPdfDrawn(page);
});

test("a revoked manager's phone erases the cached report on reconnecting", async ({
  server,
  openPhone,
}) => {
  const {phone, page, father, memberId} = await cacheReport(server, openPhone);
  await phone.setAirplaneMode(true);
  await revokeConsent(father, memberId);
  await openRecords(page);
  await openLabReport(page);

  await phone.setAirplaneMode(false);
  await expect(getText(page, 'This record is no longer here')).toBeVisible();
  await expectReportErased(page);
});

test('a withdrawn report leaves a phone on which it is never reopened', async ({
  server,
  openPhone,
}) => {
  const {phone, page, lab, bookingId, recordId} = await cacheReport(
    server,
    openPhone,
  );
  await phone.setAirplaneMode(true);
  await withdrawReport(lab, bookingId, recordId);
  await phone.setAirplaneMode(false);
  await expectReportErased(page);
});

test('a withdrawn file closes while the daughter is reading it', async ({
  server,
  openPhone,
}) => {
  const {page, lab, bookingId, recordId} = await cacheReport(server, openPhone);
  await openRecords(page);
  await openLabReport(page);
  await getButton(page, "Lab's report").click();
  await expectPdfDrawn(page);

  await withdrawReport(lab, bookingId, recordId);
  await expect(page.getByTestId('pdf-page')).toBeHidden();
});

test('a daughter is not shown the old value of a corrected report offline', async ({
  server,
  openPhone,
}) => {
  const {page, lab, bookingId} = await cacheReport(server, openPhone);
  await correctReport(lab, bookingId, {[HBA1C]: '6.2'});
  await expectReportErased(page);
});
