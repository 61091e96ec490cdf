import {METFORMIN} from '@kushalam/dev-server/actions/consults';
import {createFamily} from '@kushalam/dev-server/actions/family';
import {createPrescription} from '@kushalam/dev-server/actions/medications';
import {signUp} from '@kushalam/dev-server/actions/people';
import {medicationRoutes} from '@kushalam/domain/contract/medications';
import {fromIndiaTime} from '@kushalam/domain/time';
import {expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();
const {addPrescribedMedications, listDoses, listMedications, updateMedication} =
  medicationRoutes;

async function prescribeForFather() {
  const family = await createFamily(server);
  const id = await createPrescription(server, family.daughter, {
    memberId: family.fatherMemberId,
    medicines: [
      METFORMIN,
      {...METFORMIN, genericName: 'Methotrexate', frequency: 'weekly'},
    ],
  });
  return {...family, params: {id}};
}

test("a daughter adds the daily medicines of her father's prescription, and not the weekly one", async () => {
  const {daughter, params} = await prescribeForFather();

  const {items} = await daughter.call(addPrescribedMedications, {params});

  expect(items).toMatchObject([
    {
      name: 'Metformin 500 mg',
      times: ['08:00', '20:00'],
      endDate: '2027-02-10',
      endTime: '08:00',
      recordId: params.id,
    },
  ]);
});

test.each([
  ['no edit', {}, ['08:00']],
  ['later times', {times: ['09:00', '21:00']}, ['09:00']],
  ['earlier times', {times: ['05:00', '07:00']}, ['05:00']],
  ['a new end date', {endDate: '2027-03-01'}, ['08:00', '20:00']],
])(
  "after %s, a prescribed course's last day has the expected doses",
  async (_name, body, expectedTimes) => {
    const {daughter, params} = await prescribeForFather();
    const {items} = await daughter.call(addPrescribedMedications, {params});

    const {memberId, endDate} = await daughter.call(updateMedication, {
      params: {id: items[0].id},
      body,
    });

    const doses = await daughter.call(listDoses, {
      query: {memberId, date: endDate},
    });
    expect(doses.items.map(({scheduledAt}) => new Date(scheduledAt))).toEqual(
      expectedTimes.map(time => fromIndiaTime(endDate, time)),
    );
  },
);

test('a father and daughter who add the same prescription at once get it once', async () => {
  const {daughter, father, params} = await prescribeForFather();

  await Promise.all(
    [daughter, father].map(person =>
      person.call(addPrescribedMedications, {params}),
    ),
  );

  expect((await father.call(listMedications)).items).toHaveLength(1);
});

test('a prescribed medicine that was renamed to its brand is not added again', async () => {
  const {daughter, params} = await prescribeForFather();
  const {items} = await daughter.call(addPrescribedMedications, {params});
  await daughter.call(updateMedication, {
    params: {id: items[0].id},
    body: {name: 'Glycomet'},
  });

  expect(await daughter.call(addPrescribedMedications, {params})).toEqual({
    items: [],
  });
});

test("a stranger cannot add another family's prescription", async () => {
  const {params} = await prescribeForFather();
  const stranger = await signUp(server);

  await expect(
    stranger.call(addPrescribedMedications, {params}),
  ).rejects.toMatchObject({status: 404});
});
