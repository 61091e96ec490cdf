import {linkAbha} from '@kushalam/dev-server/actions/abha';
import {createCollectedBooking} from '@kushalam/dev-server/actions/bookings';
import {sendMessage} from '@kushalam/dev-server/actions/chat';
import * as consults from '@kushalam/dev-server/actions/consults';
import {editEmergencyCard} from '@kushalam/dev-server/actions/emergency';
import * as homeCare from '@kushalam/dev-server/actions/homeCare';
import {
  addMedication,
  advanceClockTo,
} from '@kushalam/dev-server/actions/medications';
import * as medicines from '@kushalam/dev-server/actions/medicines';
import {buyPackage, payWithCredit} from '@kushalam/dev-server/actions/packages';
import {createProvider, type Person} from '@kushalam/dev-server/actions/people';
import * as reports from '@kushalam/dev-server/actions/reports';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {criticalResultRoutes} from '@kushalam/domain/contract/criticalResults';
import {medicationRoutes} from '@kushalam/domain/contract/medications';
import {HOUR_MINUTES} from '@kushalam/domain/time';
import {addDocument, HBA1C, PNG, POTASSIUM} from '../records/fixtures';

export async function createProviders(server: DevServer) {
  return {
    lab: await createProvider(server),
    doctor: await consults.createDoctor(server),
    assistant: await homeCare.createCareAssistant(server),
    pharmacy: await medicines.createPharmacy(server),
  };
}

interface Scenario extends Awaited<ReturnType<typeof createProviders>> {
  server: DevServer;
  manager: Person;
  memberId: string;
  abhaAddress: string;
}

async function exerciseLab({server, manager, memberId, lab}: Scenario) {
  const {id} = await createCollectedBooking(manager, lab, {memberId});
  const {recordId} = await reports.publishReport(lab, id, {
    valuesByLoinc: {[POTASSIUM]: '6.9'},
  });
  // Unacknowledged for this long, the alert is escalated to the lab.
  await server.advanceClock(HOUR_MINUTES);
  const {items} = await manager.call(criticalResultRoutes.listCriticalResults);
  const params = {id: items[0]!.id};
  await lab.call(criticalResultRoutes.recordCriticalCall, {
    params,
    body: {callerName: 'Suresh', calleeName: 'Family', outcome: 'no_answer'},
  });
  await manager.call(criticalResultRoutes.acknowledgeCriticalResult, {params});
  await reports.correctReport(lab, id, {[HBA1C]: '9.9'});
  await reports.getRecord(manager, recordId);
}

async function exerciseConsult({server, manager, memberId, doctor}: Scenario) {
  const document = await addDocument(manager, memberId);
  await buyPackage(manager);
  const {id, startsAt} = await consults.bookConsult(manager, doctor, {
    memberId,
    recordIds: [document.id],
  });
  await payWithCredit(manager, id);
  const photo = await reports.uploadFile(manager, PNG, 'rash.png');
  await sendMessage(server, manager, id, 'It started on Monday', photo.fileUrl);
  server.clock.setTime(new Date(startsAt!));
  await server.runDueWork();
  await consults.recordJoins(server, id, [manager, doctor]);
  await consults.completeConsult(doctor, id);
}

async function exerciseMedications({server, manager, memberId}: Scenario) {
  const medication = await addMedication(manager, memberId);
  await advanceClockTo(server, '08:00');
  await manager.call(medicationRoutes.logDose, {
    body: {
      medicationId: medication.id,
      scheduledAt: server.clock.now().toISOString(),
      state: 'taken',
    },
  });
}

/** Uses every feature for one member, and finishes every booking. */
export async function exerciseFeatures(scenario: Scenario) {
  const {server, manager, memberId, abhaAddress, assistant, pharmacy} =
    scenario;
  await linkAbha(server, manager, memberId, abhaAddress);
  await editEmergencyCard(manager, memberId, {bloodGroup: 'O+'});
  await exerciseLab(scenario);
  await exerciseConsult(scenario);
  await homeCare.createCompletedHomeCare(manager, assistant, {memberId});
  await medicines.createDeliveredOrder(manager, pharmacy, {memberId});
  await exerciseMedications(scenario);
  await server.runDueWork();
}
