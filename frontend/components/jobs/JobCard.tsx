import type {JobSummary} from '@kushalam/domain/contract/jobs';
import {joinDetails} from '@kushalam/domain/text';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useBookingFormat} from '../../hooks/bookings/useBookingFormat';
import {useActionLabel} from '../../hooks/jobs/useActionLabel';
import type {JobActions} from '../../hooks/jobs/useJobActions';
import {spacing, TOUCH_TARGET} from '../../theme';
import {
  isAwaitingSlot,
  isBeforeVisit,
  needsAttention,
} from '../../utils/bookings';
import FirstPromise from '../bookings/FirstPromise';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';
import Touchable from '../Touchable';
import {listJobSteps} from './listJobSteps';

interface JobCardProps {
  job: JobSummary;
  /** False under a heading that already gives the job's window. */
  showsDueTime: boolean;
  jobActions: JobActions;
}

export default function JobCard({
  job,
  showsDueTime,
  jobActions,
}: JobCardProps): ReactElement {
  const {t} = useTranslation();
  const format = useBookingFormat();
  const getActionLabel = useActionLabel();
  const navigation = useNavigation();
  const {nextStep} = job;
  const [step] = listJobSteps(job, [job.nextAction]);
  const isOverdue = needsAttention(job);

  return (
    <Card testID="job" tone={isOverdue ? 'amber' : 'white'} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('JobDetail', {bookingId: job.id})}
        style={styles.summary}>
        <Text variant="bodyStrong">{`${job.patientName}, ${job.patientAge}`}</Text>
        <Text variant="small" color="muted">
          {joinDetails([
            isBeforeVisit(job) ? job.locality : job.sampleNumber,
            format.localize(job.title),
          ])}
        </Text>
        {(isOverdue || !step) && (
          <Text variant="smallStrong" color={isOverdue ? 'amber' : 'forest'}>
            {format.localize(job.statusLabel)}
          </Text>
        )}
        {showsDueTime && nextStep?.owner === 'provider' && (
          <Text variant="small" color={isOverdue ? 'amber' : 'ink'}>
            {isAwaitingSlot(job)
              ? format.window(job)
              : t('bookings.timeline.due', {
                  time: format.dueTime(job, nextStep.dueAt),
                })}
          </Text>
        )}
        <FirstPromise nextStep={nextStep} />
      </Touchable>
      {step && (
        <Button
          variant={isOverdue ? 'primary' : 'sage'}
          label={getActionLabel(step.action)}
          aria-label={`${getActionLabel(step.action)}: ${job.patientName}`}
          isLoading={jobActions.pendingJobId === job.id}
          onPress={() => jobActions.startStep(step)}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  // The summary takes the spare width; the button fills a line only when it wraps.
  summary: {
    flexGrow: 1000,
    flexBasis: 150,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
  },
  action: {flexGrow: 1, paddingHorizontal: 14},
});
