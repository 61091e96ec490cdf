import {
  createConfirmedConsult,
  createDoctor,
} from '@kushalam/dev-server/actions/consults';
import {buyPackage} from '@kushalam/dev-server/actions/packages';
import {signUp, type Person} from '@kushalam/dev-server/actions/people';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {packageRoutes} from '@kushalam/domain/contract/packages';
import {providerRoutes} from '@kushalam/domain/contract/providers';
import {
  checkScreen,
  expectHeading,
  getButton,
  getTimeline,
  getTimeToday,
  openBooking,
} from '../support/bookings';
import {
  chooseSlot,
  createFamilyAndDoctor,
  getField,
  getRadio,
  reviewConsult,
} from '../support/consults';
import {getText} from '../support/records';
import {expect, test} from '../support/test';

const CONFIRMED = 'The consult is confirmed';

async function listBookedStarts(person: Person, doctor: Person) {
  const {items} = await person.call(providerRoutes.listSlots, {
    query: {providerId: doctor.userId},
  });
  return items.filter(slot => slot.state === 'booked').map(slot => slot.start);
}

async function countCredits(person: Person) {
  return (await person.call(packageRoutes.listPackages)).credits[0].remaining;
}

test('acceptance 3: a mother adds her 6-year-old and books a consult at once', async ({
  server,
  openPhone,
}) => {
  const mother = await signUp(server);
  await createDoctor(server, {specialty: 'paediatrics'});
  const phone = await openPhone({person: mother});
  const {page} = phone;
  await getButton(page, 'Add a family member').click();
  await getField(page, 'Full name').fill('Anu');
  await phone.pickDate(getButton(page, /^Date of birth/), '2020-09-15');
  await getRadio(page, 'Daughter').click();
  await getButton(page, 'Add to family').click();

  await getButton(page, 'Consult').click();
  await getButton(page, 'Today, 11:00 am: Dr. Meera Iyer').click();
  await reviewConsult(page, /^Anu/, 'Cough for three days');
  await getButton(page, 'Pay ₹499 by UPI').click();

  await expectHeading(page, CONFIRMED);
  await expect(getText(page, /An adult must be with/)).toBeVisible();
  expect((await mother.call(familyRoutes.listMembers)).items).toContainEqual(
    expect.objectContaining({name: 'Anu', consent: 'not_required'}),
  );
});

test("acceptance 4: a daughter books a verified doctor's slot and pays by UPI", async ({
  server,
  openPhone,
}) => {
  const {daughter, doctor} = await createFamilyAndDoctor(server);
  await createDoctor(server, {name: 'Dr. Arjun Rao', specialty: 'cardiology'});
  await createDoctor(server, {name: 'Dr. Sen', verification: 'pending'});
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await getButton(page, 'Consult').click();
  await expect(page.getByTestId('provider')).toHaveCount(2);
  await getButton(page, 'Specialty').click();
  await checkScreen(phone);
  await getRadio(page, 'General physician').click();
  await expect(page.getByTestId('provider')).toHaveText([
    /Dr. Meera Iyer.*MBBS, MD.*APMC\/FMR\/61204.*₹499/,
  ]);

  await getButton(page, /^Dr. Meera Iyer/).click();
  await getRadio(page, '4:00 pm').click();
  await getButton(page, 'Continue').click();
  await reviewConsult(page, /^Ramarao/, 'Tired and thirsty');
  await checkScreen(phone);
  await getButton(page, 'Pay ₹499 by UPI').click();

  await expectHeading(page, CONFIRMED);
  await expect(getTimeline(page)).toContainText('Paid ₹499 by UPI');
  expect(
    (await daughter.call(bookingRoutes.listBookings, {query: {}})).items,
  ).toMatchObject([{status: 'confirmed'}]);
  expect(await listBookedStarts(daughter, doctor)).toEqual([
    getTimeToday(server, '16:00'),
  ]);
});

test('a daughter whose slot is taken, before and after her hold, is offered the next', async ({
  server,
  openPhone,
}) => {
  const {daughter, doctor} = await createFamilyAndDoctor(server);
  const stranger = await signUp(server);
  const takeSlot = (time: string) =>
    createConfirmedConsult(stranger, doctor, {
      memberId: stranger.memberId,
      startsAt: getTimeToday(server, time),
    });
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await getButton(page, 'Consult').click();
  await chooseSlot(page, '4:00 pm');
  await reviewConsult(page, /^Ramarao/, 'Tired and thirsty');
  await takeSlot('16:00');
  await getButton(page, 'Pay ₹499 by UPI').click();
  await expect(getText(page, '4:00 pm is no longer free')).toBeVisible();
  await checkScreen(phone);
  await getButton(page, 'Take the next: Today, 4:30 pm').click();

  server.gateway.nextOutcome = 'fail';
  await getButton(page, 'Pay ₹499 by UPI').click();
  await expect(
    getText(page, /4:30 pm\) is held until 10:1\d am/),
  ).toBeVisible();
  await server.advanceClock(11);
  await expect(getText(page, /is no longer held/)).toBeVisible();
  await takeSlot('16:30');
  await getButton(page, 'Pay ₹499 by UPI').click();
  await getButton(page, 'Take the next: Today, 5:00 pm').click();
  await expect(getText(page, /5:00 pm\) is held until/)).toBeVisible();
  await getButton(page, 'Pay ₹499 by UPI').click();

  await expectHeading(page, CONFIRMED);
  await expect(getText(page, 'Tired and thirsty')).toBeVisible();
});

test('a daughter reschedules a consult, which swaps its slot', async ({
  server,
  openPhone,
}) => {
  const {daughter, doctor, memberId} = await createFamilyAndDoctor(server);
  await createConfirmedConsult(daughter, doctor, {
    memberId,
    startsAt: getTimeToday(server, '16:00'),
  });
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openBooking(page);
  await getButton(page, 'Reschedule').click();
  await getRadio(page, '6:30 pm').click();
  await checkScreen(phone);
  await getButton(page, 'Confirm new time').click();

  await expect(page.getByRole('heading', {name: CONFIRMED})).toBeInViewport();
  expect(await listBookedStarts(daughter, doctor)).toEqual([
    getTimeToday(server, '18:30'),
  ]);
});

for (const {hourCount, time, refundPaise, refund} of [
  {hourCount: 6, time: '16:00', refundPaise: 50000, refund: '₹500'},
  {hourCount: 2, time: '12:00', refundPaise: 25000, refund: '₹250'},
]) {
  test(`acceptance 6: a daughter cancels a ₹500 consult ${hourCount} hours ahead and gets ${refund}`, async ({
    server,
    openPhone,
  }) => {
    const {daughter, doctor, memberId} = await createFamilyAndDoctor(server, {
      feePaise: 50000,
    });
    await createConfirmedConsult(daughter, doctor, {
      memberId,
      startsAt: getTimeToday(server, time),
    });
    const {page} = await openPhone({person: daughter});
    await openBooking(page);
    await getButton(page, 'Cancel booking').click();
    await getButton(page, `Cancel and refund ${refund}`).click();

    await expect(
      page.getByRole('heading', {name: 'Your refund has been sent'}),
    ).toBeInViewport();
    await expect(getTimeline(page)).toContainText(`${refund} refunded`);
    expect([...server.gateway.refunds.values()]).toMatchObject([
      {amountPaise: refundPaise},
    ]);
  });
}

test('a daughter is warned that a late cancellation loses her credit', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyAndDoctor(server);
  await buyPackage(daughter);
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await getButton(page, 'Consult').click();
  await chooseSlot(page, '12:00 pm');
  await reviewConsult(page, /^Ramarao/, 'Tired and thirsty');
  await getButton(page, 'Use a credit').click();
  await expectHeading(page, CONFIRMED);
  await getButton(page, 'Cancel booking').click();
  await expect(getText(page, 'You will lose this credit')).toBeVisible();
  await checkScreen(phone);
  await getButton(page, 'Cancel and lose credit').click();

  await expectHeading(page, 'This booking is cancelled');
  expect(await countCredits(daughter)).toBe(3);
});
