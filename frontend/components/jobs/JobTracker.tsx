import type {Job} from '@kushalam/domain/contract/jobs';
import {formatPhone} from '@kushalam/domain/phone';
import {joinDetails} from '@kushalam/domain/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useActionLabel} from '../../hooks/jobs/useActionLabel';
import {useJobActions} from '../../hooks/jobs/useJobActions';
import {useFormat} from '../../hooks/useFormat';
import {isBeforeVisit} from '../../utils/bookings';
import Button from '../Button';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';
import ContactCard from '../bookings/ContactCard';
import {PARTS_BY_TYPE} from '../bookings/partsByType';
import PreparationCard from '../bookings/PreparationCard';
import StatusCard from '../bookings/StatusCard';
import Timeline from '../bookings/Timeline';
import VisitDetailsCard from '../bookings/VisitDetailsCard';
import JobStepSheet from './JobStepSheet';
import {listJobSteps} from './listJobSteps';

export default function JobTracker({job}: {job: Job}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const getActionLabel = useActionLabel();
  const {startStep, pendingJobId, openStep, closeStep} = useJobActions({
    isJobOpen: true,
  });
  const steps = listJobSteps(job, job.actions);
  const mainSteps = steps.filter(
    step => step.action === job.nextAction || step.isProminent,
  );
  const otherSteps = steps.filter(step => !mainSteps.includes(step));
  const {
    AlertSection,
    JobSection,
    DetailsCard = VisitDetailsCard,
  } = PARTS_BY_TYPE[job.type];
  const {patientPhone, callbackPhone, sampleNumber} = job;

  return (
    <>
      {AlertSection && <AlertSection details={job} />}
      <StatusCard
        tracking={job}
        headline={joinDetails([
          format.localize(job.statusLabel),
          !isBeforeVisit(job) && sampleNumber,
        ])}>
        {mainSteps.map(step => (
          <Button
            key={step.action}
            variant={
              step.action === job.nextAction || mainSteps.length === 1
                ? 'primary'
                : 'white'
            }
            icon={step.icon}
            label={getActionLabel(step.action)}
            isLoading={pendingJobId === job.id}
            onPress={() => startStep(step)}
          />
        ))}
      </StatusCard>
      {JobSection && <JobSection job={job} />}
      <ContactCard
        name={job.patientName}
        caption={joinDetails([
          String(job.patientAge),
          job.patientGender && t(`common.genders.${job.patientGender}`),
          t('jobs.detail.born', {date: format.date(job.patientDob)}),
        ])}
        phone={patientPhone ?? callbackPhone}
      />
      {patientPhone !== null && patientPhone !== callbackPhone && (
        <ContactCard
          name={t('jobs.detail.family')}
          caption={formatPhone(callbackPhone)}
          phone={callbackPhone}
        />
      )}
      <DetailsCard details={job} />
      {isBeforeVisit(job) && <PreparationCard preparation={job.preparation} />}
      {otherSteps.length > 0 && (
        <>
          <SectionTitle title={t('jobs.detail.otherActions')} />
          <ListGroup>
            {otherSteps.map(step => (
              <ListRow
                key={step.action}
                icon={step.icon}
                title={getActionLabel(step.action)}
                onPress={() => startStep(step)}
              />
            ))}
          </ListGroup>
        </>
      )}
      <SectionTitle title={t('bookings.timeline.title')} />
      <Timeline tracking={job} />
      {openStep && <JobStepSheet {...openStep} onClose={closeStep} />}
    </>
  );
}
