import type {HealthRecord} from '@kushalam/domain/contract/records';
import type {ReactElement} from 'react';
import DiscussWithDoctorButton from '../consults/DiscussWithDoctorButton';
import OrderMedicinesButton from '../medicines/OrderMedicinesButton';

/** Starts the booking that follows from a record of this type, if there is one. */
export default function RecordFollowUpButton({
  record,
}: {
  record: HealthRecord;
}): ReactElement | null {
  switch (record.type) {
    case 'lab_report':
      return <DiscussWithDoctorButton record={record} />;
    case 'prescription':
      return <OrderMedicinesButton record={record} />;
    default:
      return null;
  }
}
