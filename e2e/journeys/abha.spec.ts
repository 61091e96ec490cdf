import {readAbhaOtp} from '@kushalam/dev-server/actions/abha';
import {createFamily} from '@kushalam/dev-server/actions/family';
import {signUp} from '@kushalam/dev-server/actions/people';
import jsQR from 'jsqr';
import {PNG} from 'pngjs';
import type {Phone} from '../support/Phone';
import {expect, test} from '../support/test';

async function openAbha({page}: Phone, memberName: string) {
  await page.getByRole('tab', {name: 'Family'}).click();
  await page.getByRole('button', {name: new RegExp(`^${memberName} `)}).click();
  await page.getByRole('button', {name: 'ABHA health ID'}).click();
}

async function scanQrCode({page}: Phone) {
  const screenshot = await page
    .getByRole('img', {name: 'ABHA QR code'})
    .screenshot();
  const {data, width, height} = PNG.sync.read(screenshot);
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
  return JSON.parse(qrCode?.data ?? 'null');
}

test('acceptance 12: a user who enters asha@abdm with the right OTP sees the card linked, with a QR that scans', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({person: await signUp(server)});
  const {page} = phone;
  await openAbha(phone, 'Asha');
  await page.getByRole('radio', {name: 'ABHA address'}).click();
  await page.getByRole('textbox', {name: 'ABHA address'}).fill('asha@abdm');
  await page.getByRole('button', {name: 'Send OTP'}).click();
  const otpField = page.getByRole('textbox', {name: '6-digit code'});
  await otpField.fill('000000');
  await expect(page.getByText('That OTP is not right.')).toBeVisible();
  await otpField.fill(readAbhaOtp(server));

  await expect(page.getByText('Linked', {exact: true})).toBeVisible();
  const expectedQr = {hid: 'asha@abdm', hidn: '91-0000-1111-2224'};
  expect(await scanQrCode(phone)).toMatchObject(expectedQr);
  await phone.expectAccessible();

  await phone.restartOffline();
  await openAbha(phone, 'Asha');
  expect(await scanQrCode(phone)).toMatchObject(expectedQr);
});

test("a daughter links her father's ABHA by its number, then unlinks it", async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamily(server);
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openAbha(phone, 'Ramarao');
  const numberField = page.getByRole('textbox', {name: 'ABHA number'});
  await numberField.pressSequentially('91000033334449');
  await expect(numberField).toHaveValue('91-0000-3333-4449');
  await expect(page.getByText('A digit may be wrong.')).toBeVisible();
  await phone.expectAccessible();

  await numberField.fill('౯౧ 0000 3333 4442');
  await page.getByRole('button', {name: 'Send OTP'}).click();
  await page.getByText('the number ending in 0002').waitFor();
  await page
    .getByRole('textbox', {name: '6-digit code'})
    .fill(readAbhaOtp(server));
  await page.getByRole('button', {name: 'Unlink'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Unlink'}).click();
  await expect(numberField).toHaveValue('');
});
