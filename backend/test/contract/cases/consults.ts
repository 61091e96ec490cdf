import {
  acceptConsultNow,
  bookConsult,
  completeConsult,
  createDoctor,
  createQueuedConsult,
  METFORMIN,
  recordJoins,
  setOnDemand,
} from '@kushalam/dev-server/actions/consults';
import {buyPackage} from '@kushalam/dev-server/actions/packages';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {callRequests} from '@kushalam/domain/contract/calls';
import {consultRoutes} from '@kushalam/domain/contract/consults';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {packageRoutes} from '@kushalam/domain/contract/packages';
import {prescriptionRoutes} from '@kushalam/domain/contract/prescriptions';
import {providerRoutes} from '@kushalam/domain/contract/providers';
import {medicationRoutes} from '@kushalam/domain/contract/medications';
import {
  addressTarget,
  defineCase,
  PRIVATE_TEXT,
  type Fixture,
} from '../fixture';
import {sendAs} from '../operations';
import {addPrescriptionPhoto} from './health';

const PACKAGE_ID = 'family_doctor';
const OPEN_TO_FAMILIES = {openTo: 'role'} as const;

/** A doctor takes one Consult Now at a time, so each has a new doctor, who is `actor`. */
async function queueConsult({server, daughter, memberId}: Fixture) {
  const actor = await createDoctor(server);
  await setOnDemand(actor);
  const {id} = await createQueuedConsult(daughter, {
    memberId,
    symptoms: PRIVATE_TEXT,
  });
  return {id, actor};
}

async function openCall(fixture: Fixture) {
  const consult = await queueConsult(fixture);
  await acceptConsultNow(consult.actor, consult.id);
  return consult;
}

async function startConsult(fixture: Fixture) {
  const consult = await openCall(fixture);
  await recordJoins(fixture.server, consult.id, [
    fixture.daughter,
    consult.actor,
  ]);
  return consult;
}

export async function writePrescription(fixture: Fixture) {
  const {id, actor} = await startConsult(fixture);
  const {recordId} = await completeConsult(actor, id, {
    medicines: [{...METFORMIN, instructions: PRIVATE_TEXT}],
  });
  return {id: recordId!, bookingId: id};
}

/** Prepares a request of the daughter's in a call that she and the doctor have joined. */
function addressCall(fields: object) {
  return async (fixture: Fixture) => {
    const {id: bookingId, actor: doctor} = await openCall(fixture);
    const peerIds: number[] = [];
    for (const person of [doctor, fixture.daughter]) {
      const {text} = await sendAs(
        fixture.server,
        person,
        callRequests.joinCall,
        {body: {bookingId}},
      );
      peerIds.push(JSON.parse(text).data.peerId);
    }
    return {
      body: {bookingId, toPeerId: peerIds[0], peerId: peerIds[1], ...fields},
    };
  };
}

export const CONSULT_CASES = [
  defineCase(providerRoutes.listProviders, {query: {kind: 'doctor'}}),
  defineCase(
    providerRoutes.getProvider,
    ({providers}) => ({params: {id: providers.doctor.userId}}),
    OPEN_TO_FAMILIES,
  ),
  defineCase(
    providerRoutes.listSlots,
    ({providers}) => ({query: {providerId: providers.doctor.userId}}),
    OPEN_TO_FAMILIES,
  ),
  defineCase(providerRoutes.saveSchedule, ({providers}) => ({
    actor: providers.nutritionist,
    body: {
      durationMin: 15,
      weeklyHours: [{weekday: 1, startTime: '09:00', endTime: '12:00'}],
      daysOff: ['2027-01-26'],
    },
  })),
  defineCase(consultRoutes.setOnDemand, {body: {onDemand: false}}),
  ...['consult', 'consult_now'].map(type =>
    defineCase(
      bookingRoutes.createBooking,
      async fixture => {
        const {daughter, providers, memberId} = fixture;
        const {items} = await daughter.call(providerRoutes.listSlots, {
          query: {providerId: providers.doctor.userId},
        });
        const recordIds = [(await addPrescriptionPhoto(fixture)).id];
        return {
          body: {
            type,
            slotId: items.find(({state}) => state === 'open')!.id,
            symptoms: PRIVATE_TEXT,
            memberId,
            recordIds,
          },
        };
      },
      {variant: `for a ${type}`},
    ),
  ),
  defineCase(jobRoutes.acceptConsultNow, addressTarget(queueConsult), {
    openTo: ['an unassigned doctor'],
  }),
  defineCase(
    jobRoutes.completeConsult,
    addressTarget(startConsult, {
      complaints: PRIVATE_TEXT,
      diagnosis: PRIVATE_TEXT,
      testsAdvised: 'HbA1c',
      advice: 'Rest',
      medicines: [METFORMIN],
      rulesConfirmed: true,
    }),
  ),
  defineCase(bookingRoutes.rateConsult, async fixture => ({
    params: {id: (await writePrescription(fixture)).bookingId},
    body: {stars: 5},
  })),
  defineCase(
    prescriptionRoutes.getPrescription,
    addressTarget(writePrescription),
  ),
  defineCase(
    medicationRoutes.listPrescribedMedications,
    addressTarget(writePrescription),
  ),
  defineCase(
    medicationRoutes.addPrescribedMedications,
    addressTarget(writePrescription),
  ),

  defineCase(callRequests.joinCall, async fixture => ({
    body: {bookingId: (await openCall(fixture)).id},
  })),
  defineCase(
    callRequests.syncCall,
    addressCall({
      media: {isMicrophoneOn: true, isCameraOn: true, hasPoorNetwork: false},
    }),
  ),
  defineCase(
    callRequests.sendSignal,
    addressCall({signal: {type: 'offer', attempt: 1, sdp: 'v=0'}}),
  ),
  defineCase(callRequests.leaveCall, addressCall({})),

  defineCase(packageRoutes.buyPackage, async ({daughter}) => {
    const {items} = await daughter.call(packageRoutes.listPackages);
    const expectedPricePaise = items.find(
      ({id}) => id === PACKAGE_ID,
    )!.pricePaise;
    return {
      params: {id: PACKAGE_ID},
      body: {method: 'upi', expectedPricePaise},
    };
  }),
  defineCase(
    bookingRoutes.payWithCredit,
    addressTarget(async ({daughter, providers, memberId}) => {
      await buyPackage(daughter, PACKAGE_ID);
      return bookConsult(daughter, providers.doctor, {
        memberId,
        symptoms: PRIVATE_TEXT,
      });
    }),
  ),
];
