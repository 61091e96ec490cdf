import {addRecord, publishReport} from '@kushalam/dev-server/actions/reports';
import {createLockedPdf} from '@kushalam/dev-server/reports/createLockedPdf';
import {
  createFamilyAndLab,
  expectHeading,
  getButton,
} from '../support/bookings';
import {listTextsTopDown} from '../support/pageChecks';
import {
  choosePdf,
  createCollectedJob,
  createOldReportPdf,
  expectPdfDrawn,
  getRecordCards,
  getResultCards,
  getText,
  openLabReport,
  openRecords,
} from '../support/records';
import {expect, test} from '../support/test';

async function createHistory(server) {
  const job = await createCollectedJob(server);
  await publishReport(job.lab, job.bookingId);
  await addRecord(job.daughter, await createOldReportPdf('2025-03-02', []), {
    memberId: job.memberId,
    title: 'Eye clinic',
    type: 'prescription',
    date: '2025-03-02',
  });
  return job;
}

async function openUpload(page) {
  await openRecords(page);
  await getButton(page, 'Add a record').first().click();
  await expectHeading(page, 'Add a record');
  await page.getByRole('radio', {name: 'Ramarao'}).click();
}

async function expectTopRecord(page, title) {
  await expect
    .poll(async () => (await listTextsTopDown(getRecordCards(page)))[0] ?? '')
    .toContain(title);
}

test('acceptance 8: a pinned record moves to the top and stays there after a restart', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createHistory(server);
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openRecords(page);
  await expectTopRecord(page, 'HbA1c');

  await getButton(page, 'Pin Eye clinic').click();
  await expectHeading(page, 'Pinned');
  await expectTopRecord(page, 'Eye clinic');

  await phone.restart();
  await openRecords(page);
  await expectTopRecord(page, 'Eye clinic');
});

test('a daughter narrows Records by type, by test and by member', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createHistory(server);
  const {page} = await openPhone({person: daughter});
  await openRecords(page);

  await page.getByRole('radio', {name: 'Prescription'}).click();
  await expect(getRecordCards(page)).toHaveText([/Eye clinic/]);
  await page.getByRole('radio', {name: 'All', exact: true}).click();
  await page.getByLabel('Search by title or test').fill('glycated');
  await expect(getRecordCards(page)).toHaveText([/Lab report/]);
  await page.getByRole('radio', {name: 'Me', exact: true}).click();
  await expect(getText(page, 'No records match')).toBeVisible();
});

test('Home marks the newest report until it is read', async ({
  server,
  openPhone,
}) => {
  const {father} = await createHistory(server);
  const {page} = await openPhone({person: father});
  await expect(getRecordCards(page)).toContainText('New');
  await openLabReport(page);
  await expect(getResultCards(page)).toHaveCount(2);
  await getButton(page, 'Back').click();
  await expect(getRecordCards(page)).not.toContainText('New');
});

test("a family's old report in another unit joins the trend", async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, bookingId} = await createCollectedJob(server, [
    'vitamin_d',
  ]);
  await publishReport(lab, bookingId, {valuesByLoinc: {'62292-8': '32'}});
  const phone = await openPhone({person: daughter});
  const {page} = phone;

  await openUpload(page);
  await choosePdf(
    phone,
    await createOldReportPdf('2026-07-06', [
      {
        test: 'Vitamin D, 25-Hydroxy',
        value: '45',
        unit: 'nmol/L',
        range: '75 - 250',
      },
    ]),
  );
  await expect(getText(page, 'The name on the report matches')).toBeVisible();
  await getButton(page, 'Save record').click();
  await getResultCards(page).click();

  await expect(getText(page, '14 higher than on 6 Jul 2026')).toBeVisible();
  await expect(
    page.getByRole('img', {name: /^Chart of 2 results/}),
  ).toBeVisible();
  await expect(getButton(page, /6 Jul 2026/)).toContainText(
    /Added by family.*45 nmol\/L.*drawn as 18 ng\/mL/,
  );
});

test('an unreadable lab report is not dated today', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyAndLab(server);
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openUpload(page);
  await choosePdf(phone, await createLockedPdf('secret'));
  await expect(getButton(page, /11 Jan 2027/)).toBeVisible();

  await page.getByRole('radio', {name: 'Lab report'}).click();

  await expect(getText(page, 'Choose a date')).toBeVisible();
});

test("a daughter is asked before a change of type deletes a report's values", async ({
  server,
  openPhone,
}) => {
  const {daughter, memberId} = await createFamilyAndLab(server);
  const rows = [{test: 'HbA1c', value: '7.2', unit: '%', range: '4.0 - 5.6'}];
  await addRecord(daughter, await createOldReportPdf('2026-07-06', rows), {
    memberId,
    title: 'Sugar test',
    type: 'lab_report',
    date: '2026-07-06',
    rows,
  });
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openRecords(page);
  await openLabReport(page);
  await getButton(page, /^Edit/).click();

  await page.getByRole('radio', {name: 'Document'}).click();
  await getButton(page, 'Save record').click();

  await expectHeading(page, "Delete this record's results?");
});

test("a daughter is asked before she files her father's report as her own", async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyAndLab(server);
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openUpload(page);
  await page.getByRole('radio', {name: 'Asha'}).click();
  await choosePdf(
    phone,
    await createOldReportPdf('2026-07-06', [
      {test: 'Urea', value: '28', unit: 'mg/dL', range: '13 - 43'},
    ]),
  );
  await getButton(page, 'Save record').click();

  await expectHeading(page, "Is this Asha's report?");
  await getButton(page, 'Yes, save it').click();
  await expect(getResultCards(page)).toHaveCount(1);
});

test('a daughter photographs a prescription', async ({server, openPhone}) => {
  const {daughter} = await createFamilyAndLab(server);
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openUpload(page);
  await phone.chooseFile(getButton(page, 'Take a photo'), {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await page.screenshot({type: 'jpeg'}),
  });
  await page.getByRole('radio', {name: 'Prescription'}).click();
  await page.getByLabel('Title', {exact: true}).fill('Eye drops');
  await getButton(page, 'Save record').click();

  await expect(
    page.getByRole('img', {name: 'Eye drops'}).first(),
  ).toBeVisible();
  await phone.expectAccessible();
});

test('a daughter is told that a file is not a PDF or an image', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyAndLab(server);
  const phone = await openPhone({person: daughter});
  await openUpload(phone.page);
  await choosePdf(phone, Buffer.from('plain text'));
  await expect(getText(phone.page, /This file is not a PDF/)).toBeVisible();
});

test('a daughter renames her upload, then deletes it', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createHistory(server);
  const {page} = await openPhone({person: daughter});
  await openRecords(page);
  await getButton(page, /^Eye clinic/).click();

  await getButton(page, 'Details').click();
  await getButton(page, 'Edit or delete').click();
  await page.getByLabel('Title', {exact: true}).fill('Eye drops');
  await getButton(page, 'Save record').click();
  await expectHeading(page, 'Eye drops');

  await getButton(page, 'Details').click();
  await getButton(page, 'Edit or delete').click();
  await getButton(page, 'Delete record').click();
  await getButton(page, 'Delete').click();
  await expectHeading(page, 'Records');
  await expect(getButton(page, /^Eye drops/)).toBeHidden();
});

test('a daughter opens a password-protected PDF after a wrong password', async ({
  server,
  openPhone,
}) => {
  const {daughter, memberId} = await createFamilyAndLab(server);
  await addRecord(daughter, await createLockedPdf('15081954'), {
    memberId,
    title: 'Scan',
    type: 'lab_report',
    date: '2026-03-02',
  });
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openRecords(page);
  await openLabReport(page);

  await page.getByLabel('Password').fill('1234');
  await getButton(page, 'Open the PDF').click();
  await expect(getText(page, /That password did not open it/)).toBeVisible();
  await phone.expectAccessible();
  await phone.saveScreenshot('records-password');
  await page.getByLabel('Password').fill('15081954');
  await getButton(page, 'Open the PDF').click();
  await expectPdfDrawn(page);
});

for (const [option, namePattern, contentStart] of [
  ['The original file', /^Ramarao .* 2027-01-11\.pdf$/, '%PDF'],
  ['Summary for a doctor', /^Ramarao Results 2027-01-11\.pdf$/, '%PDF'],
  ['File for another health app', /\.json$/, '"Bundle"'],
] as const) {
  test(`a father shares "${option}"`, async ({server, openPhone}) => {
    const {father} = await createHistory(server);
    const phone = await openPhone({person: father});
    await openLabReport(phone.page);
    await getButton(phone.page, 'Share').click();
    await getButton(phone.page, new RegExp(`^${option}`)).click();

    const {name, content} = await phone.receiveSharedFile();
    expect(name).toMatch(namePattern);
    expect(content.toString('utf8', 0, 40)).toContain(contentStart);
  });
}
