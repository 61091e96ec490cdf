import {
  listAlarmingReadings,
  type PatientVitals,
} from '@kushalam/domain/care/vitals';
import {vitalsFormSchema} from '@kushalam/domain/contract/homeCare';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {useState} from 'react';
import type {z} from 'zod';
import {useJob} from '../jobs/useJobs';
import {useApiMutation} from '../useApiMutation';
import {useSchemaForm, type SchemaForm} from '../useSchemaForm';

export type VitalsForm = SchemaForm<
  z.input<typeof vitalsFormSchema>,
  z.output<typeof vitalsFormSchema>
>;

/** Readings with an alarming value, which are sent only after the assistant confirms them. */
interface AlarmReview {
  values: PatientVitals;
  error: unknown;
  confirm: () => void;
  cancel: () => void;
}

export function useVitalsForm(
  bookingId: string,
  onSaved: () => void,
): {form: VitalsForm; alarmReview: AlarmReview | null; isSubmitted: boolean} {
  const [alarmingValues, setAlarmingValues] = useState<PatientVitals | null>(
    null,
  );
  const job = useJob(bookingId).data;
  const step = useApiMutation(jobRoutes.recordVitals, {onSuccess: onSaved});
  const params = {id: bookingId};
  const form = useSchemaForm(vitalsFormSchema, {
    defaultValues: {
      bpSys: '',
      bpDia: '',
      pulse: '',
      spo2: '',
      tempC: '',
      sugarMgdl: '',
    },
    async onSubmit(values) {
      if (!job) {
        return;
      }
      const vitals = {...values, patientAge: job.patientAge};
      if (listAlarmingReadings(vitals).length > 0) {
        step.reset();
        setAlarmingValues(vitals);
      } else {
        await step.mutateAsync({params, body: values});
      }
    },
  });

  return {
    form,
    isSubmitted: step.isPending || step.isSuccess,
    alarmReview: alarmingValues && {
      values: alarmingValues,
      error: step.error,
      confirm: () =>
        step.mutate({
          params,
          body: {...alarmingValues, isAlarmConfirmed: true},
        }),
      cancel: () => setAlarmingValues(null),
    },
  };
}
