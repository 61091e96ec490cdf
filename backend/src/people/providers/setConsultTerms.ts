import type {Specialty} from '@kushalam/domain/contract/providers';
import type {Transaction} from '../../platform/database';

export interface ConsultTerms {
  feePaise?: number;
  specialty?: Specialty;
}

/** Changes the given terms of a doctor or nutritionist. Bookings already made keep theirs. */
export async function setConsultTerms(
  transaction: Transaction,
  providerId: string,
  {feePaise, specialty}: ConsultTerms,
): Promise<void> {
  await transaction.query(
    `UPDATE consultants SET fee_paise = coalesce($2, fee_paise), specialty = coalesce($3, specialty)
     WHERE provider_id = $1`,
    [providerId, feePaise, specialty],
  );
}
