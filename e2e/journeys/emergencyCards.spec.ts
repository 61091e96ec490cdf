import {
  editEmergencyCard,
  getEmergencyCard,
} from '@kushalam/dev-server/actions/emergency';
import {revokeConsent, saveAddress} from '@kushalam/dev-server/actions/family';
import {signUp} from '@kushalam/dev-server/actions/people';
import {getButton} from '../support/bookings';
import {
  createFamilyWithCard,
  getCard,
  NEIGHBOUR_PHONE,
  openEmergencyScreen,
  openFathersCard,
  readStorage,
} from '../support/emergency';
import {expect, test} from '../support/test';

test("a daughter reads her father's card offline without having opened it before", async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyWithCard(server);
  const phone = await openPhone({person: daughter});
  await expect.poll(() => readStorage(phone.page)).toContain('penicillin');

  await phone.restartOffline();
  await openFathersCard(phone.page);

  await expect(getCard(phone.page)).toContainText(
    /Ramarao, \d+ years, male.*Brodipet.*post office.*Diabetes.*Penicillin.*B negative/,
  );
});

test('a daughter shows the card to a crew in Telugu with one tap', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyWithCard(server);
  const {page} = await openPhone({person: daughter});
  await openFathersCard(page);

  await page.getByRole('radio', {name: 'తెలుగు'}).click();

  await expect(getCard(page)).toContainText(/మధుమేహం.*పెన్సిలిన్.*B నెగెటివ్/);
  await expect(
    page.getByRole('heading', {name: 'Emergency help'}),
  ).toBeVisible();
});

test("a father who revokes consent removes his card from his daughter's screen and storage", async ({
  server,
  openPhone,
}) => {
  const {daughter, father, fatherMemberId} = await createFamilyWithCard(server);
  const {page} = await openPhone({person: daughter});
  await openFathersCard(page);
  await expect.poll(() => readStorage(page)).toContain('penicillin');

  await revokeConsent(father, fatherMemberId);

  await expect(getCard(page)).toBeHidden();
  await expect.poll(() => readStorage(page)).not.toContain('penicillin');
});

test("a father's edit reaches his daughter's phone while she is on another tab", async ({
  server,
  openPhone,
}) => {
  const {daughter, father} = await createFamilyWithCard(server);
  const {page} = await openPhone({person: daughter});
  await page.getByRole('tab', {name: 'Family'}).click();
  await expect.poll(() => readStorage(page)).toContain('penicillin');

  await editEmergencyCard(father, father.memberId, {otherAllergies: 'Latex'});

  await expect.poll(() => readStorage(page)).toContain('Latex');
});

test('a daughter shares the card with her coordinates', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyWithCard(server);
  const phone = await openPhone({
    person: daughter,
    location: {latitude: 16.3067, longitude: 80.4365},
  });
  await openFathersCard(phone.page);

  await getButton(phone.page, 'Add my location').click();
  await expect(getCard(phone.page)).toContainText('16.30670, 80.43650');
  await getButton(phone.page, 'Share').click();

  await expect(phone.getSystemSheet('Share')).toContainText(
    /Patient: Ramarao.*16\.30670, 80\.43650.*Allergies: Penicillin/s,
  );
});

test('a daughter who refuses the location permission can still share the card', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyWithCard(server);
  const phone = await openPhone({person: daughter});
  await openFathersCard(phone.page);

  await getButton(phone.page, 'Add my location').click();
  await expect(phone.page.getByText(/^Location is not allowed/)).toBeVisible();
  await getButton(phone.page, 'Share').click();

  await expect(phone.getSystemSheet('Share')).toContainText(
    'Address: 4-12, Brodipet',
  );
});

test('a daughter in another city is offered the people near her father', async ({
  server,
  openPhone,
}) => {
  const {daughter, father} = await createFamilyWithCard(server, {
    livesElsewhere: true,
  });
  const phone = await openPhone({person: daughter});
  await openFathersCard(phone.page);

  await expect(
    phone.page.getByText(/^112 reaches the services where you are/),
  ).toBeInViewport();
  for (const [name, expectedNumber] of [
    ['Ramarao', father.phone],
    ['Subbarao', NEIGHBOUR_PHONE],
    ['City Hospital', '+918632000000'],
  ]) {
    await getButton(phone.page, `Call ${name}`).click();
    await phone.expectDialled(expectedNumber);
  }
});

test("a daughter texts the card to her father's neighbour", async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyWithCard(server, {livesElsewhere: true});
  const phone = await openPhone({person: daughter});
  await openFathersCard(phone.page);

  await getButton(phone.page, 'Text the card to Subbarao').click();

  await expect(phone.getSystemSheet('New SMS')).toContainText(
    /9848099001.*Patient: Ramarao.*call 112/s,
  );
});

test("a user fills in her card from Home's invitation", async ({
  server,
  openPhone,
}) => {
  const person = await signUp(server);
  await saveAddress(person);
  const {page} = await openPhone({person});

  await getButton(page, 'Fill in the card').click();
  await getButton(page, 'Use Brodipet, Guntur').click();
  await page.getByRole('radio', {name: 'O+'}).click();
  await page.getByRole('checkbox', {name: 'Asthma'}).click();
  await page.getByLabel('Other allergies').fill('Latex');
  await getButton(page, 'Add a nearby contact').click();
  await page.getByLabel('Contact 1: name').fill('Meena');
  await page.getByLabel('Contact 1: phone').fill('098480-22338');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
  await openEmergencyScreen(page);

  await expect(getCard(page)).toContainText(
    /Brodipet.*post office.*Asthma.*Latex.*O positive/,
  );
  await expect(page.getByText('+91 98480 22338')).toBeVisible();
});

test('a user who declines the invitation is not invited again', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({person: await signUp(server)});
  await getButton(phone.page, 'No, thanks').click();

  await phone.restart();
  await openEmergencyScreen(phone.page);
  await expect(getCard(phone.page)).toContainText('Not filled in');

  await expect(phone.page.getByText('Be ready for an emergency')).toHaveCount(
    0,
  );
});

test('a daughter and her father who add an allergy at the same time keep both', async ({
  server,
  openPhone,
}) => {
  const {daughter, father} = await createFamilyWithCard(server, {
    allergies: [],
  });
  const {page} = await openPhone({person: daughter});
  await openFathersCard(page);
  await getButton(page, 'Edit').click();
  await page.getByRole('checkbox', {name: 'Aspirin'}).click();
  await editEmergencyCard(father, father.memberId, {allergies: ['sulfa']});

  await getButton(page, 'Save').click();
  await expect(page.getByText(/^Someone else changed this card/)).toBeVisible();
  await expect(page.getByRole('checkbox', {name: 'Sulfa drugs'})).toBeChecked();
  await getButton(page, 'Save').click();

  await expect(getCard(page)).toContainText('Sulfa drugs, Aspirin');
  expect((await getEmergencyCard(father, father.memberId)).allergies).toEqual([
    'sulfa',
    'aspirin',
  ]);
});

test('a daughter whose save fails offline keeps what she typed', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyWithCard(server);
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openFathersCard(page);
  await getButton(page, 'Edit').click();
  await page.getByLabel('Other conditions').fill('Pacemaker');

  await phone.setAirplaneMode(true);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert').last()).toContainText(/offline/i);
  await phone.setAirplaneMode(false);
  await getButton(page, 'Save').click();

  await expect(getCard(page)).toContainText('Diabetes, Pacemaker');
});
