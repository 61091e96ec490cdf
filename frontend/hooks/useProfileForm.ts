import {
  authRoutes,
  patientMatchSchema,
  PRIVACY_NOTICE_VERSION,
  profileSchema,
  type PatientMatch,
} from '@kushalam/domain/contract/auth';
import {useRef, useState} from 'react';
import type {z} from 'zod';
import {getProblem, hasErrorCode} from '../utils/apiError';
import {useApiMutation} from './useApiMutation';
import {useSchemaForm, type SchemaForm} from './useSchemaForm';
import {useServices} from './useServices';

type Profile = z.infer<typeof profileSchema>;

interface ProfileForm {
  form: SchemaForm<Profile, Profile>;
  /** The existing patients who may be this user, while "Is this you?" is unanswered. */
  match: PatientMatch | null;
  answerMatch: (patientId: string | null) => void;
  dismissMatch: () => void;
}

export function useProfileForm(): ProfileForm {
  const {sessionStore} = useServices();
  const [match, setMatch] = useState<PatientMatch | null>(null);
  const matchAnswer = useRef<Profile['patientId']>(undefined);
  const createProfile = useApiMutation(authRoutes.createProfile, {
    onSuccess: user => sessionStore.getState().updateSession({user}),
    invalidates: [authRoutes.getCurrentUser],
  });

  const form = useSchemaForm(profileSchema, {
    // This form is reached only by agreeing to the privacy notice.
    defaultValues: {
      name: '',
      dob: '',
      privacyNoticeVersion: PRIVACY_NOTICE_VERSION,
    },
    async onSubmit(profile) {
      // An answer holds for one submission: the date of birth may be edited after it.
      const patientId = matchAnswer.current;
      matchAnswer.current = undefined;
      try {
        await createProfile.mutateAsync({body: {...profile, patientId}});
      } catch (error) {
        if (!hasErrorCode(error, 'patient_match_found')) {
          throw error;
        }
        setMatch(patientMatchSchema.parse(getProblem(error)?.details));
      }
    },
  });

  return {
    form,
    match,
    answerMatch(patientId) {
      matchAnswer.current = patientId;
      setMatch(null);
      form.submit();
    },
    dismissMatch: () => setMatch(null),
  };
}
