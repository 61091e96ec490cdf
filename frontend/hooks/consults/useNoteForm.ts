import {jobRoutes, type Job} from '@kushalam/domain/contract/jobs';
import {
  consultNoteSchema,
  type ConsultNote,
} from '@kushalam/domain/contract/prescriptions';
import {useEffect, useMemo, useState} from 'react';
import type {z} from 'zod';
import type {ApiQueryKey} from '../../api/queries';
import {useApiMutation} from '../useApiMutation';
import {useSchemaForm, type SchemaForm} from '../useSchemaForm';
import {useServices} from '../useServices';

type NoteInput = z.input<typeof consultNoteSchema>;
export type NoteForm = SchemaForm<NoteInput, ConsultNote>;

export interface NoteReview {
  note: ConsultNote;
  signNote: () => void;
  isSigning: boolean;
  error: unknown;
  closeReview: () => void;
}

/**
 * The form that completes a consult; `review` is set once it is submitted and valid.
 * The draft is kept in the offline cache, so it survives a restart and is wiped at sign-out.
 */
export function useNoteForm(
  job: Job,
  onSigned: () => void,
): {form: NoteForm; review: NoteReview | null} {
  const {queryClient} = useServices();
  const [note, setNote] = useState<ConsultNote | null>(null);
  const draftKey = useMemo<ApiQueryKey>(
    () => [jobRoutes.completeConsult.path, {params: {id: job.id}}, {}],
    [job.id],
  );
  const completion = useApiMutation(jobRoutes.completeConsult, {
    onSuccess() {
      queryClient.removeQueries({queryKey: draftKey});
      onSigned();
    },
  });
  const form = useSchemaForm(consultNoteSchema, {
    defaultValues: queryClient.getQueryData<NoteInput>(draftKey) ?? {
      complaints: job.notes ?? '',
      diagnosis: '',
      testsAdvised: '',
      advice: '',
      medicines: [],
      rulesConfirmed: false,
    },
    onSubmit: setNote,
  });
  const {subscribe} = form;

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        // The form mutates its values in place.
        callback: ({values}) =>
          queryClient.setQueryData(draftKey, structuredClone(values)),
      }),
    [subscribe, queryClient, draftKey],
  );

  return {
    form,
    review: note && {
      note,
      signNote: () => completion.mutate({params: {id: job.id}, body: note}),
      isSigning: completion.isPending,
      error: completion.error,
      closeReview() {
        if (!completion.isPending) {
          completion.reset();
          setNote(null);
        }
      },
    },
  };
}
