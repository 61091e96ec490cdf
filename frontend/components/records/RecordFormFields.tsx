import type {Member} from '@kushalam/domain/contract/family';
import {RECORD_TYPES} from '@kushalam/domain/contract/records';
import {matchPrintedName} from '@kushalam/domain/results/patientName';
import type {Reading} from '@kushalam/domain/results/reading';
import {getAge, toIndiaDate} from '@kushalam/domain/time';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {RecordForm} from '../../hooks/records/useRecordForm';
import {useNow} from '../../hooks/useNow';
import ChoiceField from '../ChoiceField';
import ConfirmDialog from '../ConfirmDialog';
import DateField from '../DateField';
import PatientCheck from '../publishing/PatientCheck';
import RowChecklist from '../publishing/RowChecklist';
import TextField from '../TextField';

interface RecordFormFieldsProps {
  form: RecordForm;
  member: Member | undefined;
  /** The reading of a file that was just uploaded. */
  reading?: Reading;
}

export default function RecordFormFields({
  form,
  member,
  reading,
}: RecordFormFieldsProps): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const {control} = form.fields;
  const isLabReport = useWatch({control, name: 'type'}) === 'lab_report';
  const printedName = reading?.patientName;

  return (
    <>
      {isLabReport && member && printedName ? (
        <PatientCheck
          patient={{...member, age: getAge(member.dob, now)}}
          nameCheck={matchPrintedName(reading, member)}
          printedName={printedName}
        />
      ) : null}
      <ChoiceField
        control={control}
        name="type"
        label={t('records.form.type')}
        options={RECORD_TYPES.map(value => ({
          value,
          label: t(`records.types.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="title"
        label={t('records.form.title')}
      />
      <DateField
        control={control}
        name="date"
        label={t(
          isLabReport ? 'records.form.collectionDate' : 'records.form.date',
        )}
        maxDate={toIndiaDate(now)}
      />
      {isLabReport && (
        <RowChecklist
          editor={form.editor}
          gender={member?.gender ?? null}
          unreadReason={reading?.unreadReason}
        />
      )}
      <ConfirmDialog
        isVisible={form.needsNameConfirmation}
        title={t('records.form.confirmNameTitle', {name: member?.name})}
        message={
          printedName
            ? t('publishing.patient.mismatch', {name: printedName})
            : undefined
        }
        confirmLabel={t('records.form.confirmName')}
        onConfirm={() => form.answerNameConfirmation(true)}
        onCancel={() => form.answerNameConfirmation(false)}
      />
    </>
  );
}
