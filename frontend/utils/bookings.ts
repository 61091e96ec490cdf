import type {BookingGroup, Tracking} from '@kushalam/domain/contract/bookings';
import type {Availability, VisitWindow} from '@kushalam/domain/contract/labs';

export const RESCHEDULE_ACTIONS = [
  'reschedule',
  'new_window',
  'recollect',
  'change_provider',
] as const;
export type RescheduleAction = (typeof RESCHEDULE_ACTIONS)[number];
export type CancelAction = 'cancel' | 'refund';

/** Returns the `actions` that are in `knownActions`, in the server's order. */
export function filterActions<Action extends string>(
  actions: readonly (string | null)[],
  knownActions: readonly Action[],
): Action[] {
  return actions.flatMap(action =>
    knownActions.filter(known => known === action),
  );
}

export function needsAttention(
  tracking: Tracking & {group?: BookingGroup},
): boolean {
  return tracking.group === 'needs_you' || !!tracking.nextStep?.isOverdue;
}

export function isBeforeVisit({status}: Tracking): boolean {
  return status === 'created' || status === 'paid' || status === 'confirmed';
}

/** True while a consult's slot, and not the deadline for joining it, is the time to show. */
export function isAwaitingSlot({type, nextStep}: Tracking): boolean {
  return type === 'consult' && nextStep?.step === 'provider_joined';
}

/** Returns the window that starts at `startsAt`, if it is still offered. */
export function findWindow(
  availability: Availability | undefined,
  startsAt: string | undefined,
): VisitWindow | undefined {
  return availability?.days
    .flatMap(day => day.windows)
    .find(window => window.startsAt === startsAt);
}
