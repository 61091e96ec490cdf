import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AttachmentList from '../bookings/AttachmentList';
import VisitDetailsCard from '../bookings/VisitDetailsCard';
import SectionTitle from '../SectionTitle';

export default function ConsultDetailsCard({
  details,
}: ComponentProps<typeof VisitDetailsCard>): ReactElement {
  const {t} = useTranslation();
  const attachments = details.consult?.attachments ?? [];
  return (
    <>
      <VisitDetailsCard details={details} />
      {attachments.length > 0 && (
        <>
          <SectionTitle title={t('consults.records.attached')} />
          <AttachmentList attachments={attachments} />
        </>
      )}
    </>
  );
}
