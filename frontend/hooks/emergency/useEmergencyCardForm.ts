import {
  emergencyCardInputSchema,
  emergencyRoutes,
  type EmergencyCard,
  type EmergencyCardInput,
} from '@kushalam/domain/contract/emergency';
import {mergeCardEdits} from '@kushalam/domain/emergency/mergeCardEdits';
import {useEffect, useRef} from 'react';
import {hasErrorCode} from '../../utils/apiError';
import {useApiMutation} from '../useApiMutation';
import {useSchemaForm, type SchemaForm} from '../useSchemaForm';

export type EmergencyCardForm = SchemaForm<
  EmergencyCardInput,
  EmergencyCardInput
>;

export function useEmergencyCardForm(
  card: EmergencyCard,
  onSaved: () => void,
): EmergencyCardForm {
  const save = useApiMutation(emergencyRoutes.saveEmergencyCard, {
    invalidates: [emergencyRoutes.listEmergencyCards],
  });
  const form = useSchemaForm(emergencyCardInputSchema, {
    defaultValues: card,
    async onSubmit(body) {
      await save.mutateAsync({params: {id: card.memberId}, body});
      onSaved();
    },
  });
  const baseCard = useRef(card);
  const {reset, getValues} = form;
  // Fields must not change while the user is typing, so a newer version waits for the refused save.
  const canLoadNewerVersion =
    !form.formState.isDirty ||
    hasErrorCode(form.submitError, 'emergency_card_changed');

  useEffect(() => {
    if (canLoadNewerVersion && card.version !== baseCard.current.version) {
      const merged = mergeCardEdits(baseCard.current, getValues(), card);
      baseCard.current = card;
      reset(card);
      reset(merged, {keepDefaultValues: true});
    }
  }, [card, canLoadNewerVersion, getValues, reset]);

  return form;
}
