import {
  createConfirmedConsult,
  createDailySchedule,
  createDoctor,
  recordJoins,
} from '@kushalam/dev-server/actions/consults';
import {publishReport} from '@kushalam/dev-server/actions/reports';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {
  checkScreen,
  expectHeading,
  getButton,
  getTimeToday,
  openBooking,
  openJob,
} from '../support/bookings';
import {
  createFamilyAndDoctor,
  getField,
  getRadio,
  reviewConsult,
} from '../support/consults';
import {
  createCollectedJob,
  expectPdfDrawn,
  getRecordCards,
  getText,
  openLabReport,
  openRecords,
} from '../support/records';
import {expect, test} from '../support/test';

test("a doctor's day runs from her availability to a prescription in Records", async ({
  server,
  openPhone,
}) => {
  test.slow();
  const {daughter, lab, bookingId} = await createCollectedJob(server);
  await publishReport(lab, bookingId);
  const doctor = await createDoctor(server, {
    schedule: createDailySchedule([]),
  });
  const doctorPhone = await openPhone({person: doctor});
  const familyPhone = await openPhone({person: daughter});

  await test.step('she opens Monday from 11', async () => {
    const {page} = doctorPhone;
    await getButton(page, /^Availability/).click();
    await getRadio(page, '15 minutes').click();
    await getButton(page, 'Add hours on Monday').click();
    await doctorPhone.pickDate(getButton(page, /^Monday from/), '14:00');
    await expect(
      getText(page, 'The end must be after the start.'),
    ).toBeVisible();
    await checkScreen(doctorPhone);
    await doctorPhone.pickDate(getButton(page, /^Monday from/), '11:00');
    await expect(
      getText(page, 'The end must be after the start.'),
    ).toBeHidden();
    await getButton(page, 'Save').click();
    await expect(getButton(page, /^Availability 16 open slots/)).toBeVisible();
  });

  await test.step('a daughter books from a result, with its report attached', async () => {
    const {page} = familyPhone;
    await openRecords(page);
    await openLabReport(page);
    await getButton(page, 'Discuss with a doctor').click();
    await getButton(page, 'Today, 11:00 am: Dr. Meera Iyer').click();
    await reviewConsult(page, /^Ramarao/, 'Is this sugar level too high?');
    await getButton(page, 'Pay ₹499 by UPI').click();
    await expectHeading(page, 'The consult is confirmed');
    await expect(getButton(page, 'Join call')).toBeHidden();
  });

  await test.step('she reads the report, and the call opens', async () => {
    const {page} = doctorPhone;
    await openJob(page);
    await getButton(page, /^HbA1c/).click();
    await expectPdfDrawn(page);
    await getButton(page, 'Close').click();
    await server.advanceClock(55);
    await expect(getButton(page, 'Join call')).toBeVisible();
    await expect(getButton(familyPhone.page, 'Join call')).toBeVisible();
    const {visitsToday} = await doctor.call(jobRoutes.getWorklist, {query: {}});
    await recordJoins(server, visitsToday[0].id, [daughter, doctor]);
  });

  await test.step('she signs a prescription whose draft survived a restart', async () => {
    const {page} = doctorPhone;
    await getButton(page, 'Write prescription').click();
    await getField(page, 'Diagnosis').fill('Type 2 diabetes');
    await getButton(page, 'Add a medicine').click();
    await getField(page, 'Generic name').fill('Metformin');
    await getField(page, 'Strength').fill('500 mg');
    await getField(page, 'Dose').fill('1 tablet');
    await getRadio(page, 'Twice a day').click();
    await getField(page, 'Number of days').fill('30');
    await getButton(page, 'Review and sign').click();
    await expect(getText(page, 'Confirm this before you sign.')).toBeVisible();
    await checkScreen(doctorPhone);
    await doctorPhone.restart();
    await getButton(page, 'Write prescription: Ramarao').click();
    await page.getByRole('checkbox', {name: /^I confirm/}).click();
    await getButton(page, 'Review and sign').click();
    await expect(page.getByRole('dialog')).toContainText(
      /Metformin 500 mg.*1 tablet · Twice a day · 30 days/,
    );
    await checkScreen(doctorPhone);
    await getButton(page, 'Sign and send').click();
    await expectHeading(page, 'Finished');
  });

  await test.step('the daughter finds it in Records', async () => {
    const {page} = familyPhone;
    await expect(getButton(page, 'Open prescription or note')).toBeVisible();
    await getButton(page, 'Back').click();
    await openRecords(page);
    await getRecordCards(page)
      .getByRole('button', {name: /^Prescription/})
      .click();
    await expectPdfDrawn(page);
  });
});

test('a doctor who takes a day off keeps the consult booked on it', async ({
  server,
  openPhone,
}) => {
  const {daughter, doctor, memberId} = await createFamilyAndDoctor(server);
  await createConfirmedConsult(daughter, doctor, {
    memberId,
    startsAt: getTimeToday(server, '16:00'),
  });
  const phone = await openPhone({person: doctor});
  const {page} = phone;
  await getButton(page, /^Availability/).click();
  await phone.pickDate(getButton(page, 'Add a day off'), '2027-01-11');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('dialog')).toContainText(
    /stay booked.*Today, 4:00 pm/,
  );
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^Ramarao, 72/)).toBeVisible();
});

test("a nutritionist's diet plan completes a consult, which the family rates", async ({
  server,
  openPhone,
}) => {
  const {
    daughter,
    doctor: nutritionist,
    memberId,
  } = await createFamilyAndDoctor(server, {
    kind: 'nutritionist',
    name: 'Kavya Reddy',
    specialty: 'nutrition',
  });
  const {id} = await createConfirmedConsult(daughter, nutritionist, {memberId});
  await server.advanceClock(30);
  await recordJoins(server, id, [daughter, nutritionist]);
  const familyPhone = await openPhone({person: daughter});
  const familyPage = familyPhone.page;
  await openBooking(familyPage);

  const phone = await openPhone({person: nutritionist});
  const {page} = phone;
  await getButton(page, 'Write diet plan: Ramarao').click();
  await getField(page, 'Meals and advice').fill('Breakfast: two pesarattu');
  await expect(getButton(page, 'Add a medicine')).toBeHidden();
  await checkScreen(phone);
  await getButton(page, 'Review and sign').click();
  await getButton(page, 'Sign and send').click();

  await getRadio(familyPage, '4 of 5 stars').click();
  await checkScreen(familyPhone);
  await getButton(familyPage, 'Send rating').click();
  await expect(getText(familyPage, 'Rated 4 of 5')).toBeVisible();
  await getButton(familyPage, 'Book again').click();
  await expect(getText(familyPage, '4.0 · 1 rating')).toBeVisible();
});
