import type {NewHomeCareBooking} from '@kushalam/domain/contract/homeCare';
import {insertVisit} from '../../bookings/visits/insertVisit';
import {requirePatientAccess} from '../../people/access/requirePatientAccess';
import {getAddress} from '../../people/addresses/getAddress';
import type {Transaction} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';
import {listHomeCareServices} from './catalogue';

export async function createHomeCareBooking(
  transaction: Transaction,
  userId: string,
  {type, memberId, serviceId, addressId, startsAt, notes}: NewHomeCareBooking,
): Promise<{id: string}> {
  const patient = await requirePatientAccess(transaction, userId, memberId);
  const service = (await listHomeCareServices(transaction)).find(
    ({id}) => id === serviceId,
  );
  if (!service) {
    throw new ProblemError('home_care_unavailable');
  }
  return insertVisit(transaction, {
    type,
    providerKind: 'care_assistant',
    patientId: patient.id,
    bookedBy: userId,
    items: [{...service, turnaroundHours: service.durationHours}],
    address: await getAddress(transaction, userId, addressId),
    startsAt,
    isFasting: false,
    preparation: [],
    notes,
  });
}
