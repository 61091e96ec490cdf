import {
  cancelBooking,
  createConfirmedBooking,
} from '@kushalam/dev-server/actions/bookings';
import {revokeConsent} from '@kushalam/dev-server/actions/family';
import type {Person} from '@kushalam/dev-server/actions/people';
import type {Page} from '@playwright/test';
import {
  createFamilyAndLab,
  expectHeading,
  getButton,
  getTimeline,
  getTimeToday,
  openBooking,
} from '../support/bookings';
import type {Phone} from '../support/Phone';
import {expect, test as base} from '../support/test';

interface OpenBooking {
  phone: Phone;
  page: Page;
  father: Person;
  lab: Person;
  memberId: string;
  bookingId: string;
}

/** The daughter is looking at a confirmed ₹399 visit that starts in 7 hours. */
const test = base.extend<{detail: OpenBooking}>({
  detail: async ({server, openPhone}, use) => {
    const {daughter, father, lab, memberId} = await createFamilyAndLab(server);
    const {id} = await createConfirmedBooking(daughter, lab, {
      memberId,
      testIds: ['hba1c'],
      startsAt: getTimeToday(server, '17:00'),
    });
    const phone = await openPhone({person: daughter});
    await openBooking(phone.page);
    await expectHeading(phone.page, 'The visit is confirmed');
    await use({phone, page: phone.page, father, lab, memberId, bookingId: id});
  },
});

test('a daughter moves a visit to tomorrow without paying again', async ({
  server,
  detail: {page},
}) => {
  await getButton(page, 'Reschedule').click();
  await page.getByRole('radio', {name: 'Tomorrow'}).click();
  await page.getByRole('radio', {name: '9:00 am – 11:00 am'}).click();
  await getButton(page, 'Confirm new time').click();
  await expect(getTimeline(page)).toContainText(
    /Visit rescheduled.*New time: /,
  );
  await expect(page.getByRole('main')).toContainText(
    'Tomorrow, 9:00 am – 11:00 am',
  );
  expect(server.gateway.charges.size).toBe(1);
});

test('a daughter who cancels 6 hours ahead follows a full refund to its reference', async ({
  server,
  detail: {page},
}) => {
  await server.advanceClock(60);
  await getButton(page, 'Cancel booking').click();
  await getButton(page, 'Cancel and refund ₹399').click();
  await expectHeading(page, 'Your refund has been sent');
  const [refund] = server.gateway.refunds.values();
  expect(refund.amountPaise).toBe(39900);
  await expect(getTimeline(page)).toContainText(refund.refundRef);
});

test('a daughter who cancels 2 hours ahead gets half back', async ({
  server,
  detail: {page},
}) => {
  await server.advanceClock(5 * 60);
  await getButton(page, 'Cancel booking').click();
  await getButton(page, 'Cancel and refund ₹199.50').click();
  await expect(getTimeline(page)).toContainText('₹199.50 refunded');
});

test('a daughter is asked again when the refund drops while she decides', async ({
  server,
  detail: {page},
}) => {
  await server.advanceClock(175);
  await getButton(page, 'Cancel booking').click();
  await expect(getButton(page, 'Cancel and refund ₹399')).toBeVisible();
  await server.advanceClock(6);
  await getButton(page, 'Cancel and refund ₹399').click();
  await expect(page.getByRole('alert')).toContainText('The refund has changed');
  await expect(getButton(page, 'Cancel and refund ₹199.50')).toBeVisible();
  expect(server.gateway.refunds.size).toBe(0);
});

test('a daughter who is choosing a new time is told that her father cancelled', async ({
  detail: {page, father, bookingId},
}) => {
  await getButton(page, 'Reschedule').click();
  await cancelBooking(father, bookingId);
  await expect(page.getByText('This booking has changed')).toBeVisible();
  await expect(getButton(page, 'Confirm new time')).toBeHidden();
});

test('a daughter who loses consent keeps only the payment, the receipt and Cancel', async ({
  detail: {page, father, memberId},
}) => {
  await revokeConsent(father, memberId);
  await expectHeading(page, 'Without consent you see only your payment');
  await expect(page.getByRole('main')).not.toContainText(
    /HbA1c|Sunrise|Brodipet/,
  );
  await expect(getButton(page, 'Cancel booking')).toBeVisible();
  await getButton(page, 'Receipt').click();
  await expect(page.getByTestId('pdf-page')).toBeVisible();
});

test('a daughter calls the lab from the booking', async ({
  detail: {phone, page, lab},
}) => {
  await getButton(page, 'Call Sunrise Diagnostics').click();
  await phone.expectDialled(lab.phone);
});

test('a daughter adds the visit to her calendar', async ({
  detail: {phone, page},
}) => {
  await getButton(page, 'Add to calendar').click();
  const {content} = await phone.receiveSharedFile();
  expect(content.toString()).toContain('DTSTART:20270111T113000Z');
});

test('a daughter books again with the same test, patient and address', async ({
  detail: {page, father, bookingId},
}) => {
  await cancelBooking(father, bookingId);
  await getButton(page, 'Book again').click();
  await page.getByRole('radio', {name: '3:00 pm – 5:00 pm'}).click();
  await getButton(page, 'Review and pay').click();
  await expect(page.getByRole('dialog')).toContainText(
    /For Ramarao.*Brodipet.*HbA1c/,
  );
  await getButton(page, 'Pay ₹399 by UPI').click();
  await expectHeading(page, 'We are finding a lab for you');
});
