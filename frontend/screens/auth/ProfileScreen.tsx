import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import PatientMatchSheet from '../../components/auth/PatientMatchSheet';
import BirthDateField from '../../components/BirthDateField';
import FormScreen from '../../components/FormScreen';
import GenderField from '../../components/GenderField';
import NameField from '../../components/NameField';
import {useProfileForm} from '../../hooks/useProfileForm';

export default function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const {form, match, answerMatch, dismissMatch} = useProfileForm();
  const {control} = form;

  return (
    <FormScreen
      title={t('auth.profile.title')}
      form={form}
      submitLabel={t('common.continue')}>
      <NameField control={control} name="name" autoComplete="name" />
      <BirthDateField
        control={control}
        name="dob"
        hint={t('auth.profile.dobHint')}
      />
      <GenderField
        control={control}
        name="gender"
        label={t('common.fields.gender')}
      />
      <PatientMatchSheet
        match={match}
        onAnswer={answerMatch}
        onClose={dismissMatch}
      />
    </FormScreen>
  );
}
