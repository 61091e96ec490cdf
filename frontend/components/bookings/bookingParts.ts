import type {Booking} from '@kushalam/domain/contract/bookings';
import type {Job, JobAction} from '@kushalam/domain/contract/jobs';
import type {NavigationProp} from '@react-navigation/native';
import type {ComponentType} from 'react';
import type {JobActionHandler} from '../../hooks/jobs/useJobActions';
import type {StackParamList} from '../../navigation/routes';
import type {IconName} from '../../theme';
import type {WorklistSection} from '../../utils/worklistRows';

type Navigation = Pick<NavigationProp<StackParamList>, 'navigate'>;

export interface PaymentRemedyProps {
  booking: Booking;
  /** Why the payment was refused. */
  error: unknown;
  onResolved: () => void;
}

/** What one booking type contributes to the shared booking and job screens. */
export interface BookingParts {
  icon: IconName;
  startBooking: (navigation: Navigation, memberId?: string) => void;
  bookAgain: (navigation: Navigation, booking: Booking) => void;
  /** True if a reschedule chooses one of the provider's slots, rather than a visit window. */
  hasSlots?: boolean;
  /** Above the status card, for the family and the provider: what cannot wait. */
  AlertSection?: ComponentType<{details: Booking | Job}>;
  /** Inside the status card: the family's actions that only this type has. */
  StatusSection?: ComponentType<{booking: Booking}>;
  /** Hides the payment form while `StatusSection` asks for something first. */
  isPaymentBlocked?: (booking: Booking) => boolean;
  /** Below the payment form, after a refused payment. */
  PaymentRemedy?: ComponentType<PaymentRemedyProps>;
  /** Between the status card and the timeline. */
  BookingSection?: ComponentType<{booking: Booking}>;
  /** Replaces the provider's contact card. */
  ProviderCard?: ComponentType<{booking: Booking}>;
  /** Replaces the time, address and price card, for the family and the provider. */
  DetailsCard?: ComponentType<{details: Booking | Job}>;
  /** Below a job's status card. */
  JobSection?: ComponentType<{job: Job}>;
  /** An action without a handler is not offered. */
  jobActions: Partial<Record<JobAction, JobActionHandler>>;
  /** At the top of Provider Home. */
  HomeSection?: ComponentType;
  /** The sections that Provider Home shows as figures. */
  countedSections: readonly WorklistSection[];
}
