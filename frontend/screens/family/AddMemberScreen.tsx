import {
  familyRoutes,
  hasConsent,
  newMemberSchema,
} from '@kushalam/domain/contract/family';
import {isAdult} from '@kushalam/domain/time';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import BirthDateField from '../../components/BirthDateField';
import Callout from '../../components/Callout';
import ChoiceField from '../../components/ChoiceField';
import DiscardGuard from '../../components/DiscardGuard';
import ErrorMessage from '../../components/ErrorMessage';
import RelationField from '../../components/family/RelationField';
import GenderField from '../../components/GenderField';
import NameField from '../../components/NameField';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import TextField from '../../components/TextField';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useLanguage} from '../../hooks/useLanguage';
import {useNow} from '../../hooks/useNow';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useScreenExit} from '../../hooks/useScreenExit';
import {LANGUAGE_OPTIONS} from '../../locales';
import {showToast} from '../../utils/toast';

type NewMember = z.input<typeof newMemberSchema>;

export default function AddMemberScreen(): ReactElement {
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const language = useLanguage();
  const now = useNow();
  const isChild = (dob: string): boolean => dob !== '' && !isAdult(dob, now);
  // The phone field may be blank, and is hidden for a child.
  const schema = z.preprocess(
    (values: NewMember) => ({
      ...values,
      phone: isChild(values.dob) ? null : values.phone?.trim() || null,
    }),
    newMemberSchema,
  );
  const addMember = useApiMutation(familyRoutes.addMember);
  const form = useSchemaForm(schema, {
    defaultValues: {name: '', dob: '', phone: '', language},
    async onSubmit(body) {
      const member = await addMember.mutateAsync({body});
      if (hasConsent(member)) {
        showToast({title: t('family.add.added', {name: member.name})});
        closeScreen();
      } else {
        closeScreen({name: 'MemberConsent', params: {memberId: member.id}});
      }
    },
  });
  const {control} = form;
  const dob = useWatch({control, name: 'dob'});
  // The field with the error may be scrolled out of view.
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;

  return (
    <Screen
      title={t('family.add.title')}
      footer={
        <>
          {hasFieldErrors && (
            <ErrorMessage message={t('common.errors.fields')} />
          )}
          <SubmitButton form={form} label={t('family.add.submit')} />
        </>
      }>
      <NameField control={control} name="name" />
      <BirthDateField control={control} name="dob" />
      {isChild(dob) ? (
        <Callout
          tone="mint"
          icon="verified-user"
          message={t('family.add.guardian')}
        />
      ) : (
        <>
          <TextField
            control={control}
            name="phone"
            label={t('family.add.phone')}
            hint={t('family.add.phoneHint')}
            inputMode="tel"
          />
          <ChoiceField
            control={control}
            name="language"
            label={t('family.add.language')}
            options={LANGUAGE_OPTIONS}
          />
        </>
      )}
      <RelationField control={control} name="relation" />
      <GenderField
        control={control}
        name="gender"
        label={t('family.add.gender')}
      />
      <DiscardGuard when={form.hasUnsavedChanges} />
    </Screen>
  );
}
