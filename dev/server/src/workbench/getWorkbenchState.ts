import {DEMO_PEOPLE} from '../demo/people';
import type {DevServer} from '../DevServer';
import type {WorkbenchBooking, WorkbenchPerson, WorkbenchState} from './state';

async function listDemoPeople({
  database,
}: DevServer): Promise<WorkbenchPerson[]> {
  const demoPeople = Object.values(DEMO_PEOPLE);
  const users = await database.query<
    Pick<WorkbenchPerson, 'userId' | 'phone' | 'role'>
  >('SELECT id AS "userId", phone, role FROM users WHERE phone = ANY($1)', [
    demoPeople.map(person => person.phone),
  ]);
  return demoPeople.flatMap(person =>
    users
      .filter(user => user.phone === person.phone)
      .map(user => ({...person, ...user})),
  );
}

function listLabBookings({database}: DevServer): Promise<WorkbenchBooking[]> {
  return database.query<WorkbenchBooking>(
    `SELECT bookings.id, reference, status, patients.name AS "patientName",
            items #>> '{0,name,en}' AS title
     FROM bookings JOIN patients ON patients.id = patient_id
     WHERE type = 'lab'
     ORDER BY status <> 'sample_collected', finished_at IS NOT NULL, bookings.created_at DESC
     LIMIT 500`,
  );
}

export async function getWorkbenchState(
  server: DevServer,
): Promise<WorkbenchState> {
  return {
    people: await listDemoPeople(server),
    bookings: await listLabBookings(server),
    gatewayOutcome: server.gateway.nextOutcome,
    sms: server.smsSender.listSms().map(({to, text}) => ({to, text})),
    notifications: server.notifier.notifications,
  };
}
