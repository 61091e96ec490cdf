import {createCollectedBooking} from '@kushalam/dev-server/actions/bookings';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {createLabReportPdf} from '@kushalam/dev-server/reports/createLabReportPdf';
import type {PrintedRow} from '@kushalam/domain/results/row';
import {fromIndiaTime} from '@kushalam/domain/time';
import {expect, type Page} from '@playwright/test';
import {createFamilyAndLab, getButton, openJob} from './bookings';
import type {Phone} from './Phone';

export const HBA1C = '4548-4';
export const POTASSIUM = '2823-3';

/** Creates the family and a lab that has collected Ramarao's sample. */
export async function createCollectedJob(
  server: DevServer,
  testIds = ['hba1c', 'creatinine'],
) {
  const people = await createFamilyAndLab(server);
  const {daughter, lab, memberId} = people;
  const booking = await createCollectedBooking(daughter, lab, {
    memberId,
    testIds,
  });
  return {...people, bookingId: booking.id};
}

/** Renders a report of a lab that is not on Kushalam. */
export function createOldReportPdf(
  date: string,
  rows: PrintedRow[],
  patientName = 'Mr. K. Rama Rao',
) {
  return createLabReportPdf({
    labName: 'Town Lab',
    patientName,
    age: 71,
    gender: 'male',
    sampleNumber: 'TL-104',
    collectedAt: fromIndiaTime(date, '08:00'),
    rows,
  });
}

export async function choosePdf(phone: Phone, buffer: Buffer) {
  await phone.chooseFile(getButton(phone.page, 'Choose a file'), {
    name: 'report.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
}

/** Goes from the lab's worklist to the check of an uploaded report. */
export async function uploadReport(labPhone: Phone, pdf: Buffer) {
  await openJob(labPhone.page);
  await getButton(labPhone.page, 'Upload report').click();
  await choosePdf(labPhone, pdf);
  await expect(getButton(labPhone.page, 'Publish report')).toBeVisible();
}

export async function openRecords(page: Page) {
  await page.getByRole('tab', {name: 'Records'}).click();
}

// Covered screens stay in the page, so these match only what is visible.

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true});
}

export function getRecordCards(page: Page) {
  return page.getByRole('main').getByTestId('record');
}

export function getResultCards(page: Page) {
  return page.getByRole('main').getByTestId('result');
}

export async function openLabReport(page: Page) {
  await getButton(page, /Lab report · /)
    .first()
    .click();
}

export async function expectPdfDrawn(page: Page) {
  await expect(
    page.getByRole('main').locator('canvas[data-rendered=true]').first(),
  ).toBeVisible();
}
