import {METFORMIN} from '@kushalam/dev-server/actions/consults';
import {createFamily} from '@kushalam/dev-server/actions/family';
import {createPrescription} from '@kushalam/dev-server/actions/medications';
import {signUp} from '@kushalam/dev-server/actions/people';
import {medicationRoutes} from '@kushalam/domain/contract/medications';
import {listDayDoses} from '@kushalam/domain/medications/doses';
import {listOccurrences} from '@kushalam/domain/medications/schedule';
import {expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();
const {addPrescribedMedications, listMedications, updateMedication} =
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

async function editPrescribedCourse(body) {
  const {daughter, params} = await prescribeForFather();
  const {items} = await daughter.call(addPrescribedMedications, {params});
  return daughter.call(updateMedication, {params: {id: items[0].id}, body});
}

test.each([
  ['08:00', '20:00'],
  ['09:00', '21:00'],
  ['11:00', '23:00'],
  ['05:00', '07:00'],
])(
  'twice a day for 30 days, moved at 10:00 to %s and %s, is still 60 doses',
  async (...times) => {
    const course = await editPrescribedCourse({times});

    expect(
      listOccurrences(course, {after: server.clock.now(), dayCount: 99}),
    ).toHaveLength(60);
  },
);

test('a new end date has every dose of that day', async () => {
  const endDate = '2027-03-01';

  const course = await editPrescribedCourse({endDate});

  expect(listDayDoses([course], endDate)).toHaveLength(2);
});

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
