import {METFORMIN} from '@kushalam/dev-server/actions/consults';
import {createFamily} from '@kushalam/dev-server/actions/family';
import {createPrescription} from '@kushalam/dev-server/actions/medications';
import {signUp} from '@kushalam/dev-server/actions/people';
import {medicationRoutes} from '@kushalam/domain/contract/medications';
import {expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();
const {addPrescribedMedications, listMedications} = medicationRoutes;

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
      endDate: '2027-02-09',
      recordId: params.id,
    },
  ]);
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

test("a stranger cannot add another family's prescription", async () => {
  const {params} = await prescribeForFather();
  const stranger = await signUp(server);

  await expect(
    stranger.call(addPrescribedMedications, {params}),
  ).rejects.toMatchObject({status: 404});
});
