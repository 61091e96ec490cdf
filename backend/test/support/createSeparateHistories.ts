import {signUp} from '@kushalam/dev-server/actions/people';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {familyRoutes} from '@kushalam/domain/contract/family';

/** Creates a father with an account, and a daughter whose in-person link to him is another patient. */
export async function createSeparateHistories(server: DevServer) {
  const daughter = await signUp(server);
  const father = await signUp(server, {name: 'Ramarao', dob: '1954-08-15'});
  const {id} = await daughter.call(familyRoutes.addMember, {
    body: {name: father.name, dob: father.dob, relation: 'father'},
  });
  const params = {id};
  await daughter.call(familyRoutes.recordInPersonConsent, {
    params,
    body: {agreed: true},
  });

  async function mergeHistories() {
    await daughter.call(familyRoutes.requestConsent, {
      params,
      body: {phone: father.phone},
    });
    await father.call(familyRoutes.approveConsent, {
      params,
      body: {asSelf: true},
    });
    await server.runDueWork();
  }

  return {daughter, father, fatherMemberId: id, mergeHistories};
}
