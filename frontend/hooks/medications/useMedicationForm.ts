import {
  medicationFieldsSchema,
  medicationRoutes,
  type Medication,
  type MedicationFields,
  type MedicationInput,
} from '@kushalam/domain/contract/medications';
import {toIndiaDate} from '@kushalam/domain/time';
import {useState} from 'react';
import {useDevice} from '../../device/DeviceContext';
import {useApiMutation} from '../useApiMutation';
import {useSchemaForm, type SchemaForm} from '../useSchemaForm';

export type MedicationForm = SchemaForm<MedicationInput, MedicationFields> & {
  /** Validates the form and, if it is valid, passes its changed fields to `onValid`. */
  readChanges: (onValid: (changes: Partial<MedicationFields>) => void) => void;
};

/** An edit sends only these, so that it keeps what another carer changed meanwhile. */
function pickChangedFields(
  initial: MedicationFields,
  fields: MedicationFields,
): Partial<MedicationFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        String(value) !== String(initial[name as keyof MedicationFields]),
    ),
  );
}

export function useMedicationForm(
  memberId: string,
  medication: Medication | undefined,
  onSaved: () => void,
): MedicationForm {
  const {clock} = useDevice();
  const add = useApiMutation(medicationRoutes.addMedication);
  const update = useApiMutation(medicationRoutes.updateMedication);
  const [initialFields] = useState<MedicationFields>(() =>
    medication
      ? medicationFieldsSchema.parse(medication)
      : {
          name: '',
          dose: '',
          times: [],
          startDate: toIndiaDate(clock.now()),
          endDate: null,
        },
  );

  const form = useSchemaForm(medicationFieldsSchema, {
    defaultValues: initialFields,
    async onSubmit(fields) {
      await (medication
        ? update.mutateAsync({
            params: {id: medication.id},
            body: pickChangedFields(initialFields, fields),
          })
        : add.mutateAsync({body: {...fields, memberId}}));
      onSaved();
    },
  });
  return {
    ...form,
    readChanges: onValid =>
      void form.handleSubmit(fields =>
        onValid(pickChangedFields(initialFields, fields)),
      )(),
  };
}
