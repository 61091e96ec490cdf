import type {Job} from '@kushalam/domain/contract/jobs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AttachmentList from '../bookings/AttachmentList';
import SectionTitle from '../SectionTitle';
import CallOpeningNotice from './CallOpeningNotice';

/** Shows when the call opens and, after the consult, the document that the provider signed. */
export default function ConsultJobSection({job}: {job: Job}): ReactElement {
  const {t} = useTranslation();
  const signedRecord = job.consult?.signedRecord;
  if (!signedRecord) {
    return <CallOpeningNotice job={job} />;
  }
  return (
    <>
      <SectionTitle title={t('consults.records.signed')} />
      <AttachmentList attachments={[signedRecord]} />
    </>
  );
}
