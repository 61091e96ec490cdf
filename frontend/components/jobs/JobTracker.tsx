import {
  JOB_ACTIONS,
  type Job,
  type JobAction,
} from '@kushalam/domain/contract/jobs';
import {formatPhone} from '@kushalam/domain/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useJobActions} from '../../hooks/jobs/useJobActions';
import {useFormat} from '../../hooks/useFormat';
import type {IconName} from '../../theme';
import {filterActions, isBeforeVisit, joinDetails} from '../../utils/bookings';
import Button from '../Button';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import CriticalCallList from '../publishing/CriticalCallList';
import SectionTitle from '../SectionTitle';
import ContactCard from '../bookings/ContactCard';
import PreparationCard from '../bookings/PreparationCard';
import StatusCard from '../bookings/StatusCard';
import Timeline from '../bookings/Timeline';
import VisitCard from '../bookings/VisitCard';
import JobStepSheet from './JobStepSheet';

const ACTION_ICONS: Record<JobAction, IconName> = {
  start_trip: 'two-wheeler',
  collect_sample: 'water-drop',
  receive_sample: 'science',
  publish_report: 'upload-file',
  delay: 'more-time',
  nobody_home: 'door-front',
  not_fasting: 'restaurant',
  reject_sample: 'block',
  drop: 'logout',
  raise_critical: 'warning-amber',
  correct_report: 'edit',
  withdraw_report: 'undo',
};

export default function JobTracker({job}: {job: Job}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {startAction, pendingJobId, openStep, closeStep} = useJobActions();
  const [nextAction] = filterActions([job.nextAction], JOB_ACTIONS);
  const otherActions = JOB_ACTIONS.filter(
    action => job.actions.includes(action) && action !== nextAction,
  );
  const {patientPhone, callbackPhone, sampleNumber} = job;

  return (
    <>
      <StatusCard
        tracking={job}
        headline={joinDetails([
          format.localize(job.statusLabel),
          !isBeforeVisit(job) && sampleNumber,
        ])}>
        {nextAction && (
          <Button
            icon={ACTION_ICONS[nextAction]}
            label={t(`jobs.actions.${nextAction}`)}
            isLoading={pendingJobId === job.id}
            onPress={() => startAction(job.id, nextAction)}
          />
        )}
      </StatusCard>
      <CriticalCallList bookingId={job.id} />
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
      <VisitCard
        title={t('bookings.detail.visit')}
        visit={job}
        items={job.items}
      />
      {isBeforeVisit(job) && <PreparationCard preparation={job.preparation} />}
      {otherActions.length > 0 && (
        <>
          <SectionTitle title={t('jobs.detail.otherActions')} />
          <ListGroup>
            {otherActions.map(action => (
              <ListRow
                key={action}
                icon={ACTION_ICONS[action]}
                title={t(`jobs.actions.${action}`)}
                onPress={() => startAction(job.id, action)}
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
