import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import PatientMatchSheet from '../../components/auth/PatientMatchSheet';
import BirthDateField from '../../components/BirthDateField';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import ErrorText from '../../components/ErrorText';
import GenderField from '../../components/GenderField';
import NameField from '../../components/NameField';
import Screen from '../../components/Screen';
import {useProfileForm} from '../../hooks/useProfileForm';

export default function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const {form, match, answerMatch, dismissMatch} = useProfileForm();
  const {control} = form;

  return (
    <Screen
      title={t('auth.profile.title')}
      footer={
        <>
          <ErrorText error={form.submitError} />
          <Button
            label={t('common.continue')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }>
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
      <DiscardGuard when={form.hasUnsavedChanges} />
    </Screen>
  );
}
