import {createFamily} from '@kushalam/dev-server/actions/family';
import {
  createPhoneNumber,
  readSmsCode,
  signUp,
} from '@kushalam/dev-server/actions/people';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {familyRoutes} from '@kushalam/domain/contract/family';
import type {Phone} from '../support/Phone';
import {expect, test} from '../support/test';

const FATHER = {name: 'Ramarao', dob: '1954-08-15'};

interface MemberDetails {
  name: string;
  dob: string;
  relation?: string;
  phone?: string;
  language?: string;
}

async function addMember(phone: Phone, details: MemberDetails) {
  const {page} = phone;
  await page.getByRole('button', {name: 'Add a family member'}).click();
  await page.getByRole('textbox', {name: 'Full name'}).fill(details.name);
  await phone.pickDate(
    page.getByRole('button', {name: 'Date of birth'}),
    details.dob,
  );
  await page
    .getByRole('radio', {name: details.relation ?? 'Father', exact: true})
    .click();
  if (details.phone) {
    await page
      .getByRole('textbox', {name: 'Their mobile number'})
      .fill(details.phone);
  }
  if (details.language) {
    await page.getByRole('radio', {name: details.language}).click();
  }
  await page.getByRole('button', {name: 'Add to family'}).click();
}

async function expectHeading({page}: Phone, name: string) {
  await expect(page.getByRole('heading', {name})).toBeVisible();
}

async function enterConsentCode(
  {page}: Phone,
  server: DevServer,
  phoneNumber: string,
) {
  await expect
    .poll(() => server.smsSender.listSms(phoneNumber))
    .not.toEqual([]);
  await page
    .getByRole('textbox', {name: 'Consent code'})
    .fill(readSmsCode(server, phoneNumber));
}

async function confirmAction({page}: Phone, name: string) {
  await page.getByRole('button', {name, exact: true}).click();
  await page.getByRole('dialog').getByRole('button', {name}).click();
}

test('a mother who submits an empty form is told which fields are needed', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({person: await signUp(server)});
  await phone.page.getByRole('button', {name: 'Add a family member'}).click();
  await phone.page.getByRole('button', {name: 'Add to family'}).click();
  await expect(phone.page.getByText('This is needed.')).toHaveCount(3);
  await phone.expectAccessible();
});

test('a child joins the family without consent', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({person: await signUp(server)});
  await addMember(phone, {
    name: 'Meera',
    dob: '2020-09-15',
    relation: 'Daughter',
  });
  await phone.page.getByRole('button', {name: 'Switch to Meera'}).click();
  await expectHeading(phone, 'Meera');

  await phone.page.getByRole('tab', {name: 'Family'}).click();
  await expect(
    phone.page.getByRole('button', {name: 'Meera Daughter · 6'}),
  ).toContainText('You are the guardian');
  await phone.expectAccessible();
});

test('a daughter sees her father approve on his own phone, without a refresh', async ({
  server,
  openPhone,
}) => {
  const father = await signUp(server, FATHER);
  const fatherPhone = await openPhone({person: father});
  const daughterPhone = await openPhone({person: await signUp(server)});
  await addMember(daughterPhone, father);
  await expectHeading(daughterPhone, 'Waiting for consent');
  await daughterPhone.expectAccessible();

  await fatherPhone.page.getByRole('button', {name: 'Review request'}).click();
  await expectHeading(fatherPhone, 'Asha asks to manage your care');
  await fatherPhone.expectAccessible();
  await fatherPhone.page
    .getByRole('button', {name: 'Approve', exact: true})
    .click();
  await expectHeading(daughterPhone, 'Consent given');
  await expect(fatherPhone.page.getByRole('tab', {name: 'Home'})).toBeVisible();
  await fatherPhone.saveScreenshot('consent-approved');
});

test('a father with a basic phone consents by reading out the code', async ({
  server,
  openPhone,
}) => {
  const phoneNumber = createPhoneNumber();
  const phone = await openPhone({person: await signUp(server)});
  await addMember(phone, {...FATHER, phone: phoneNumber});
  await enterConsentCode(phone, server, phoneNumber);
  await expectHeading(phone, 'Consent given');
  await phone.expectAccessible();
});

test("a daughter corrects her father's mistyped number", async ({
  server,
  openPhone,
}) => {
  const phoneNumber = createPhoneNumber();
  const phone = await openPhone({person: await signUp(server)});
  const {page} = phone;
  await addMember(phone, {...FATHER, phone: createPhoneNumber()});
  await page.getByRole('button', {name: 'Correct the number'}).click();
  await page.getByRole('textbox', {name: 'Mobile number'}).fill(phoneNumber);
  await page.getByRole('button', {name: 'Send request'}).click();
  await expect(page.getByText('Request sent to Ramarao')).toBeVisible();
  await enterConsentCode(phone, server, phoneNumber);
  await expectHeading(phone, 'Consent given');
});

test('a father without a phone agrees and withdraws in person, in his language', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({person: await signUp(server)});
  const {page} = phone;
  await addMember(phone, {...FATHER, language: 'తెలుగు'});
  await page.getByRole('button', {name: 'Ask in person'}).click();
  await expectHeading(phone, 'మీ అనుమతి');
  await phone.expectAccessible();
  await page.getByRole('button', {name: 'అవును, ఒప్పుకుంటున్నాను'}).click();
  await expectHeading(phone, 'Agreed in person');

  await page.getByRole('button', {name: 'They want to withdraw'}).click();
  await page.getByRole('button', {name: 'అవును, అనుమతి వెనక్కి'}).click();
  await expectHeading(phone, 'Consent withdrawn');
});

test('a father who declines can be asked again', async ({
  server,
  openPhone,
}) => {
  const father = await signUp(server, FATHER);
  const daughterPhone = await openPhone({person: await signUp(server)});
  await addMember(daughterPhone, father);
  const fatherPhone = await openPhone({person: father});
  await fatherPhone.page.getByRole('button', {name: 'Review request'}).click();
  await confirmAction(fatherPhone, 'Decline');
  await expect(
    fatherPhone.page.getByText('Only you manage your care'),
  ).toBeVisible();

  await expectHeading(daughterPhone, 'Request declined');
  await daughterPhone.page
    .getByRole('button', {name: 'Ask again', exact: true})
    .click();
  await expectHeading(fatherPhone, 'Asha asks to manage your care');
});

test("a father who revokes consent with one tap leaves his daughter's Home at once", async ({
  server,
  openPhone,
}) => {
  const {daughter, father} = await createFamily(server);
  const daughterPhone = await openPhone({person: daughter});
  const switchButton = daughterPhone.page.getByRole('button', {
    name: 'Switch to Ramarao',
  });
  await switchButton.click();

  const fatherPhone = await openPhone({person: father});
  await fatherPhone.page.getByRole('tab', {name: 'Family'}).click();
  await fatherPhone.page
    .getByRole('button', {name: 'Who manages my care'})
    .click();
  await fatherPhone.page
    .getByRole('button', {name: 'Withdraw consent'})
    .click();

  await expectHeading(daughterPhone, 'Asha');
  await expect(switchButton).toBeHidden();
  await expect(
    fatherPhone.page.getByRole('button', {name: 'Give consent again'}),
  ).toBeVisible();
});

test('a father approves for his wife, who shares his number, without sharing his own records', async ({
  server,
  openPhone,
}) => {
  const father = await signUp(server, FATHER);
  const daughter = await signUp(server);
  await daughter.call(familyRoutes.addMember, {
    body: {
      name: 'Lakshmi',
      dob: '1958-02-03',
      relation: 'mother',
      phone: father.phone,
    },
  });

  const phone = await openPhone({person: father});
  await phone.page.getByRole('button', {name: 'Review request'}).click();
  await phone.page.getByRole('button', {name: 'Approve', exact: true}).click();
  await phone.page.getByRole('button', {name: 'They share my number'}).click();
  await expect(
    phone.page.getByRole('status').getByText('Asha manages care for Lakshmi'),
  ).toBeVisible();

  const {items} = await daughter.call(familyRoutes.listMembers);
  expect(items[1]).toMatchObject({
    name: 'Lakshmi',
    consent: 'granted',
    linkedUserId: null,
  });
});
