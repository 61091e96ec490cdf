import {createConfirmedBooking} from '@kushalam/dev-server/actions/bookings';
import {sendMessage} from '@kushalam/dev-server/actions/chat';
import {revokeConsent} from '@kushalam/dev-server/actions/family';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {createFamilyAndLab, getButton, openBooking} from '../support/bookings';
import {getComposer, getMessages, writeMessage} from '../support/chat';
import {expect, test} from '../support/test';

async function createThread(server: DevServer) {
  const people = await createFamilyAndLab(server);
  const {daughter, lab, memberId} = people;
  const {id} = await createConfirmedBooking(daughter, lab, {memberId});
  return {...people, bookingId: id};
}

test('a daughter and the lab exchange messages and a photo about a booking', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab} = await createThread(server);
  const familyPhone = await openPhone({person: daughter});
  const labPhone = await openPhone({person: lab});
  const [familyPage, labPage] = [familyPhone.page, labPhone.page];

  await openBooking(familyPage);
  await getButton(familyPage, 'Chat').first().click();
  await expect(
    familyPage.getByText('This chat is not watched for emergencies.'),
  ).toBeVisible();
  await writeMessage(familyPage, 'Please ring the bell twice.');
  await getButton(familyPage, 'Attach a file').click();
  await familyPhone.chooseFile(getButton(familyPage, 'From gallery'), {
    name: 'gate.png',
    mimeType: 'image/png',
    buffer: await familyPage.screenshot(),
  });
  await expect(getButton(familyPage, 'Remove the file')).toBeVisible();
  await writeMessage(familyPage, 'This is our gate.');

  await getButton(labPage, 'Chats, 2 unread').click();
  const threadCard = getButton(labPage, /^Ramarao.*This is our gate.*2 unread/);
  await expect(threadCard).toBeVisible();
  await labPhone.expectAccessible();
  await labPhone.saveScreenshot('chat-list');
  await threadCard.click();
  await getButton(labPage, 'Open gate.png').click();
  await expect(
    labPage.getByRole('img', {name: 'gate.png'}).first(),
  ).toBeVisible();
  await getButton(labPage, 'Close').click();
  await writeMessage(labPage, 'Thank you. We will be there on time.');

  await expect(getMessages(familyPage).first()).toContainText(
    'We will be there on time.',
  );
  await familyPhone.expectAccessible();
  await familyPhone.saveScreenshot('chat-thread');
  await getButton(labPage, 'Back').click();
  await getButton(labPage, 'Back').click();
  await expect(getButton(labPage, 'Chats')).toBeVisible();
});

test('a daughter who was offline keeps her draft and gets each missed message once', async ({
  server,
  openPhone,
}) => {
  const {daughter, father, lab, bookingId} = await createThread(server);
  await sendMessage(server, lab, bookingId, 'First');
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await getButton(page, 'Chats, 1 unread').click();
  await getButton(page, /First/).click();
  await expect(getMessages(page)).toHaveCount(1);

  await phone.setAirplaneMode(true);
  await getComposer(page).fill('Fourth');
  await expect(
    page.getByText("You're offline").filter({visible: true}),
  ).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await phone.saveScreenshot('chat-offline');
  await sendMessage(server, lab, bookingId, 'Second');
  await sendMessage(server, father, bookingId, 'Third');
  await phone.setAirplaneMode(false);
  await getButton(page, 'Send').click();

  await expect(getMessages(page)).toHaveText([
    /Fourth/,
    /Third/,
    /Second/,
    /First/,
  ]);
});

test('a daughter who writes of chest pain is shown the emergency numbers, also after sending', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createThread(server);
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openBooking(page);
  await getButton(page, 'Chat').first().click();

  await getComposer(page).fill('He has chest pain and is sweating');
  await expect(page.getByTestId('danger-card')).toBeVisible();
  await getButton(page, 'Send').click();

  await expect(getMessages(page)).toHaveCount(1);
  await phone.saveScreenshot('chat-danger');
  await getButton(page.getByTestId('danger-card'), /112/).click();
  await phone.expectDialled('112');
});

test("a daughter's open chat empties when her father withdraws consent", async ({
  server,
  openPhone,
}) => {
  const {daughter, father, memberId, lab, bookingId} =
    await createThread(server);
  await sendMessage(server, lab, bookingId, 'Private');
  const {page} = await openPhone({person: daughter});
  await getButton(page, 'Chats, 1 unread').click();
  await getButton(page, /Private/).click();
  await expect(getMessages(page)).toHaveCount(1);

  await revokeConsent(father, memberId);

  await expect(page.getByText('Private')).toHaveCount(0);
});
