import {
  medicationRoutes,
  type Medication,
  type MedicationFields,
} from '@kushalam/domain/contract/medications';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MedicationForm} from '../../hooks/medications/useMedicationForm';
import {useApiMutation} from '../../hooks/useApiMutation';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

interface StopMedicationButtonProps {
  medication: Medication;
  form: MedicationForm;
  onChanged: () => void;
}

/** Stops a medication, or resumes a stopped one, and saves the form's changes with that. */
export default function StopMedicationButton({
  medication: {id, name, active},
  form,
  onChanged,
}: StopMedicationButtonProps): ReactElement {
  const {t} = useTranslation();
  // Fixed when the dialog opens, so that another carer's change cannot reverse its meaning.
  const [action, setAction] = useState<'stop' | 'resume' | null>(null);
  const [changes, setChanges] = useState<Partial<MedicationFields>>({});
  const availableAction = active ? 'stop' : 'resume';
  const update = useApiMutation(medicationRoutes.updateMedication, {
    onSuccess() {
      setAction(null);
      onChanged();
    },
  });

  return (
    <>
      <Button
        variant="secondary"
        icon={active ? 'alarm-off' : 'alarm-on'}
        label={t(`medications.${availableAction}.action`)}
        onPress={() =>
          form.readChanges(validChanges => {
            setChanges(validChanges);
            setAction(availableAction);
          })
        }
      />
      {action && (
        <ConfirmDialog
          isVisible
          title={t(`medications.${action}.title`, {name})}
          message={t(`medications.${action}.message`)}
          confirmLabel={t(`medications.${action}.confirm`)}
          isLoading={update.isPending}
          error={update.error}
          onConfirm={() =>
            update.mutate({
              params: {id},
              body: {...changes, active: action === 'resume'},
            })
          }
          onCancel={() => setAction(null)}
        />
      )}
    </>
  );
}
