import {getBooking} from '@kushalam/dev-server/actions/bookings';
import {getButton} from '../support/bookings';
import {
  CALL_TIMEOUT,
  createOpenConsult,
  emulatePacketLoss,
  expectMedia,
  joinCall,
} from '../support/calls';
import {getMessages, writeMessage} from '../support/chat';
import {expect, test, type PhoneOptions} from '../support/test';

const permissions: PhoneOptions['permissions'] = ['camera', 'microphone'];

// Each phone encodes and decodes video in software.
test.slow();

// Calls encode video in real time, so concurrent ones starve each other.
test.describe.configure({mode: 'default'});

test('a daughter and a doctor see and hear each other, use every control and chat', async ({
  server,
  openPhone,
}) => {
  const {daughter, doctor} = await createOpenConsult(server);
  const phone = await openPhone({person: daughter, permissions});
  const doctorPhone = await openPhone({person: doctor, permissions});
  const [page, doctorPage] = [phone.page, doctorPhone.page];
  await doctorPhone.useTestPatternCamera();

  await joinCall(page);
  await expect(page.getByText('Waiting for Dr. Meera Iyer')).toBeVisible();
  await phone.saveScreenshot('call-waiting');
  await joinCall(doctorPage);
  await expectMedia(page, ['audio', 'video']);
  await expectMedia(doctorPage, ['audio', 'video']);
  await phone.expectAccessible();
  await phone.saveScreenshot('call-connected');

  await getButton(page, 'Mute').click();
  await expect(doctorPage.getByText('Muted')).toBeVisible();
  await getButton(page, 'Turn camera off').click();
  await expectMedia(doctorPage, ['audio']);
  await getButton(page, 'Turn camera on').click();
  await getButton(page, 'Flip camera').click();
  await expectMedia(doctorPage, ['audio', 'video']);

  await getButton(doctorPage, 'Open the booking').click();
  await expect(
    doctorPage.getByRole('main').getByText(/Tired and very thirsty/),
  ).toBeVisible();
  await expectMedia(page, ['audio', 'video']);
  await getButton(doctorPage, 'Back').click();

  await getButton(doctorPage, 'Chat').click();
  await writeMessage(doctorPage, 'You are muted.');
  await getButton(page, 'Chat, 1 unread').click();
  await expect(getMessages(page)).toHaveText([/You are muted/]);
  await phone.expectAccessible();
  await phone.saveScreenshot('call-chat');
  await getButton(page, 'Emergency: call 112 now').click();
  await phone.expectDialled('112');

  await getButton(page, 'Close chat').click();
  await getButton(page, 'End call').click();
  await getButton(page, 'Leave').click();
  await expect(doctorPage.getByText('Asha has left the call')).toBeVisible();
  await expectMedia(doctorPage, []);
});

test('a daughter is back in the call after losing the network, and after restarting the app', async ({
  server,
  openPhone,
}) => {
  const {daughter, doctor} = await createOpenConsult(server);
  const phone = await openPhone({person: daughter, permissions});
  const {page: doctorPage} = await openPhone({person: doctor, permissions});
  const {page} = phone;
  await joinCall(page);
  await expect(getButton(page, 'End call')).toBeVisible();
  await joinCall(doctorPage);
  await expectMedia(page, ['audio', 'video']);

  await phone.setAirplaneMode(true);
  await expect(page.getByText('Reconnecting…')).toBeVisible(CALL_TIMEOUT);
  await expect(doctorPage.getByText('Reconnecting…')).toBeVisible(CALL_TIMEOUT);
  await phone.saveScreenshot('call-reconnecting');
  await phone.setAirplaneMode(false);
  await expectMedia(page, ['audio', 'video']);
  await expectMedia(doctorPage, ['audio', 'video']);

  await phone.restart();
  await joinCall(page);
  await expectMedia(page, ['audio', 'video']);
  await expectMedia(doctorPage, ['audio', 'video']);
});

test('a daughter whose network loses packets falls to audio, is told so, and returns to video', async ({
  server,
  openPhone,
}) => {
  const {daughter, doctor} = await createOpenConsult(server);
  const phone = await openPhone({person: daughter, permissions});
  const {page: doctorPage} = await openPhone({person: doctor, permissions});
  const {page} = phone;
  const setLossPercent = await emulatePacketLoss(page);
  await joinCall(page);
  await joinCall(doctorPage);
  await expectMedia(page, ['audio', 'video']);

  await setLossPercent(30);
  for (const participantPage of [page, doctorPage]) {
    await expect(
      participantPage.getByText(
        'The connection is weak, so the call is now audio only.',
      ),
    ).toBeVisible(CALL_TIMEOUT);
    await expectMedia(participantPage, ['audio']);
  }
  await phone.expectAccessible();
  await phone.saveScreenshot('call-poor-network');

  await setLossPercent(0);
  await getButton(page, 'Try video').click();
  await getButton(doctorPage, 'Try video').click();
  await expectMedia(page, ['audio', 'video']);
  await expectMedia(doctorPage, ['audio', 'video']);
});

test('acceptance 11: with the camera denied, the call room offers audio only and the call connects', async ({
  server,
  openPhone,
}) => {
  const {daughter, doctor, bookingId} = await createOpenConsult(server);
  const phone = await openPhone({
    person: daughter,
    permissions: ['microphone'],
  });
  const {page: doctorPage} = await openPhone({person: doctor, permissions});
  const {page} = phone;
  await joinCall(doctorPage);

  await joinCall(page);
  await expect(page.getByText('The camera is not allowed')).toBeVisible();
  await phone.expectAccessible();
  await phone.saveScreenshot('call-camera-denied');
  await getButton(page, 'Open settings').click();
  await expect(phone.getSystemSheet('System settings')).toBeVisible();
  await phone.closeSystemSheet();
  await getButton(page, 'Continue with audio only').click();

  await expectMedia(doctorPage, ['audio']);
  await expectMedia(page, ['audio', 'video']);
  await expect(doctorPage.getByText('Audio only')).toBeVisible();
  expect((await getBooking(daughter, bookingId)).status).toBe('in_progress');
});

test('a father without a microphone follows the call of his daughter and the doctor, and answers by chat', async ({
  server,
  openPhone,
}) => {
  const {daughter, father, doctor} = await createOpenConsult(server);
  const {page: doctorPage} = await openPhone({person: doctor, permissions});
  const daughterPhone = await openPhone({person: daughter, permissions});
  const {page} = await openPhone({person: father, permissions: ['camera']});
  await joinCall(doctorPage);
  await expect(getButton(doctorPage, 'End call')).toBeVisible();
  await joinCall(daughterPhone.page);

  await joinCall(page);
  await expect(page.getByText('The microphone is not allowed')).toBeVisible();
  await getButton(page, 'Continue by chat').click();
  await writeMessage(page, 'I can hear you both.');

  await expectMedia(page, ['audio', 'video']);
  await expect(page.getByTestId('call-peer')).toHaveText(
    [/Dr\. Meera Iyer$/, /Asha(.Audio only)?$/],
    CALL_TIMEOUT,
  );
  await expect(getButton(doctorPage, 'Chat, 1 unread')).toBeVisible();
  await daughterPhone.saveScreenshot('call-three-people');
});
