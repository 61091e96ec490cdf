import {setTimeout} from 'node:timers/promises';
import {createDoctor} from '@kushalam/dev-server/actions/consults';
import {saveAddress} from '@kushalam/dev-server/actions/family';
import {
  createProvider,
  signUp,
  type AccountHolder,
} from '@kushalam/dev-server/actions/people';
import type {Cluster} from '@kushalam/dev-server/cluster/startCluster';
import {createFaults} from './createFaults';
import {JOURNEYS, type Outcome} from './journeys';
import {createNetwork, type Network} from './network';

const CLIENT_COUNT = 24;
const BOOKINGS_PER_PATIENT = 20;
/** A fault starts after each this many bookings. */
const FAULT_INTERVAL = 100;
const POLL_INTERVAL_MS = 100;

/** Creates the patients and providers of one PIN code. */
async function createDistrict(
  cluster: Cluster,
  {connectPerson}: Network,
  pinCode: string,
  patientCount: number,
) {
  const pinPrefixes = [pinCode];
  const patients: AccountHolder[] = [];
  while (patients.length < patientCount) {
    const patient = await signUp(cluster);
    await saveAddress(patient, {pinCode});
    patients.push(connectPerson(patient));
  }
  return {
    patients,
    lab: connectPerson(await createProvider(cluster, {pinPrefixes})),
    doctor: connectPerson(await createDoctor(cluster)),
    assistant: connectPerson(
      await createProvider(cluster, {kind: 'care_assistant', pinPrefixes}),
    ),
    pharmacy: connectPerson(
      await createProvider(cluster, {kind: 'pharmacy', pinPrefixes}),
    ),
  };
}

/** Runs journeys until there are `bookingCount` bookings and every planned fault has been injected. */
export async function runLoad(cluster: Cluster, bookingCount: number) {
  const network = createNetwork(cluster);
  const faults = Object.entries(createFaults(cluster, network));
  const faultCount = Math.max(
    faults.length,
    Math.floor(bookingCount / FAULT_INTERVAL),
  );
  const patientCount = Math.ceil(
    bookingCount / BOOKINGS_PER_PATIENT / CLIENT_COUNT,
  );
  const districts = await Promise.all(
    Array.from({length: CLIENT_COUNT}, (_, index) =>
      createDistrict(cluster, network, String(522_001 + index), patientCount),
    ),
  );
  const outcomes: (Outcome & {patient: AccountHolder})[] = [];
  let startedCount = 0;
  let isInjecting = true;
  let isStopped = false;

  async function runClient({
    patients,
    ...providers
  }: (typeof districts)[number]) {
    for (
      let index = 0;
      !isStopped && (startedCount < bookingCount || isInjecting);
      index++
    ) {
      const patient = patients[index % patients.length];
      const runJourney = JOURNEYS[startedCount++ % JOURNEYS.length];
      outcomes.push({...(await runJourney({patient, ...providers})), patient});
    }
  }

  async function injectFaults() {
    for (let index = 0; !isStopped && index < faultCount; index++) {
      while (!isStopped && startedCount < (index * bookingCount) / faultCount) {
        await setTimeout(POLL_INTERVAL_MS);
      }
      const [name, injectFault] = faults[index % faults.length];
      console.log(
        `${outcomes.length} bookings; fault ${index + 1} of ${faultCount}: ${name}`,
      );
      await injectFault();
    }
    isInjecting = false;
  }

  try {
    await Promise.all([injectFaults(), ...districts.map(runClient)]);
  } finally {
    isStopped = true;
  }
  console.log({
    bookings: outcomes.length,
    faults: faultCount,
    ...network.counts,
  });
  return outcomes;
}
