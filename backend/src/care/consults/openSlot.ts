import {generateSlots, listOpenSlots} from '@kushalam/domain/care/slots';
import type {Provider, Slot} from '@kushalam/domain/contract/providers';
import type {Transaction} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';
import {
  createProviderQuery,
  findListedProvider,
  lockConsultant,
  type CalendarKey,
  type ListedProvider,
} from './calendar';

export interface SlotKey extends CalendarKey {
  startMs: number;
  /** If given, the slot must have this id, which includes its duration. */
  slotId?: string;
}

export interface OpenSlot {
  slot: Slot;
  provider: Pick<Provider, 'specialty' | 'feePaise'>;
}

// Slots last at most 30 minutes, so a reservation that overlaps one ends within an hour of its start.
const SELECT_PROVIDER_AT_SLOT = `
  ${createProviderQuery("ends_at > $4 AND ends_at <= $4 + interval '1 hour'")} AND users.id = $3`;

/**
 * Locks the provider's calendar and returns the slot if it is open. That includes a slot which
 * starts too soon to be listed, since a family may already have chosen it.
 */
export async function lockOpenSlot(
  transaction: Transaction,
  {providerId, bookingId, startMs, slotId}: SlotKey,
): Promise<OpenSlot | undefined> {
  const {now} = transaction;
  const start = new Date(startMs);
  if (Number.isNaN(start.getTime()) || start <= now) {
    return undefined;
  }
  await lockConsultant(transaction, providerId);
  const provider = await transaction.queryOptional<ListedProvider>(
    SELECT_PROVIDER_AT_SLOT,
    [now, bookingId, providerId, start],
  );
  if (!provider) {
    return undefined;
  }
  const [slot] = generateSlots(provider, now, startMs);
  const isMatch =
    slot?.state === 'open' &&
    Date.parse(slot.start) === startMs &&
    (slotId === undefined || slot.id === slotId);
  return isMatch ? {slot, provider} : undefined;
}

/** As `lockOpenSlot`, but throws `slot_unavailable` with the provider's next open slot, or else their first. */
export async function requireOpenSlot(
  transaction: Transaction,
  key: SlotKey,
): Promise<OpenSlot> {
  const openSlot = await lockOpenSlot(transaction, key);
  if (openSlot) {
    return openSlot;
  }
  const provider = await findListedProvider(transaction, key, transaction.now);
  const slots = provider ? listOpenSlots(provider, transaction.now) : [];
  throw createSlotProblem(
    slots.find(slot => Date.parse(slot.start) >= key.startMs) ??
      slots[0] ??
      null,
  );
}

export function createSlotProblem(nextSlot: Slot | null): ProblemError {
  return new ProblemError('slot_unavailable', {details: {nextSlot}});
}
