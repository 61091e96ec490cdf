import type {Job} from '@kushalam/domain/contract/jobs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  findAcceptedQuote,
  joinItemNames,
  listPrescriptionItems,
} from '../../utils/medicineOrders';
import Callout from '../Callout';

/** Payment needs only an attached file, so the pharmacy is the first to read what it prescribes. */
export default function PrescriptionCheck({
  job,
}: {
  job: Job;
}): ReactElement | null {
  const {t} = useTranslation();
  const quote = findAcceptedQuote(job);
  const items = quote ? listPrescriptionItems(quote) : [];
  if (items.length === 0 || !job.actions.includes('pack_order')) {
    return null;
  }
  return (
    <Callout
      icon="attach-file"
      message={t('medicines.prescription.check', {names: joinItemNames(items)})}
    />
  );
}
