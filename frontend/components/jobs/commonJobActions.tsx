import {jobRoutes} from '@kushalam/domain/contract/jobs';
import type {BookingParts} from '../bookings/bookingParts';
import DelayForm from './DelayForm';
import DropForm from './DropForm';
import MissedVisitForm from './MissedVisitForm';
import StartTripForm from './StartTripForm';

/** The actions that several booking types have. The server says which of them a job allows. */
export const COMMON_JOB_ACTIONS: BookingParts['jobActions'] = {
  start_trip: {icon: 'two-wheeler', Form: StartTripForm},
  delay: {icon: 'more-time', Form: DelayForm},
  nobody_home: {
    icon: 'door-front',
    Form: props => (
      <MissedVisitForm {...props} route={jobRoutes.reportNobodyHome} />
    ),
  },
  drop: {icon: 'logout', Form: DropForm},
};
