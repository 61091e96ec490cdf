import {editEmergencyCard} from '@kushalam/dev-server/actions/emergency';
import {sendPhotoMessage} from './cases/bookings';
import {placeOrder} from './cases/care';
import {writePrescription} from './cases/consults';
import {
  addFathersMedication,
  addPrescriptionPhoto,
  publishCriticalReport,
} from './cases/health';
import {PRIVATE_TEXT, type Fixture} from './fixture';

/** Gives the father two entries in every list, so that each has something to leak and a second page. */
export async function seedHistory(fixture: Fixture) {
  const steps = [
    addPrescriptionPhoto,
    publishCriticalReport,
    addFathersMedication,
    sendPhotoMessage,
    writePrescription,
    placeOrder,
  ];
  for (const addEntry of [...steps, ...steps]) {
    await addEntry(fixture);
  }
  await editEmergencyCard(fixture.daughter, fixture.memberId, {
    otherConditions: PRIVATE_TEXT,
  });
}
