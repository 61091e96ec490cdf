import {
  familyRoutes,
  memberChangesSchema,
  type Member,
  type MemberPermissions,
} from '@kushalam/domain/contract/family';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useScreenExit} from '../../hooks/useScreenExit';
import {LANGUAGE_OPTIONS} from '../../locales';
import OperatorContact from '../auth/OperatorContact';
import BirthDateField from '../BirthDateField';
import Callout from '../Callout';
import ChoiceField from '../ChoiceField';
import FormScreen from '../FormScreen';
import GenderField from '../GenderField';
import NameField from '../NameField';
import RelationField from './RelationField';

interface MemberEditorProps {
  member: Member;
  permissions: MemberPermissions;
}

function getLockReason({
  member,
  permissions,
}: MemberEditorProps): 'ownPhone' | 'details' | 'identity' | null {
  if (member.relation === 'self') {
    return 'ownPhone';
  }
  if (member.linkedUserId) {
    return 'details';
  }
  return permissions.canEditDob ? null : 'identity';
}

export default function MemberEditor({
  member,
  permissions,
}: MemberEditorProps): ReactElement {
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const {id, name, dob, gender, language} = member;
  const relation = member.relation === 'self' ? undefined : member.relation;
  const {canEditDetails, canEditDob} = permissions;
  // The account holder's own language follows the interface.
  const canEditLanguage = canEditDetails && relation !== undefined;
  const lockReason = getLockReason({member, permissions});
  const updateMember = useApiMutation(familyRoutes.updateMember);
  const form = useSchemaForm(memberChangesSchema, {
    defaultValues: {
      relation,
      ...(canEditDetails && {name, gender}),
      ...(canEditLanguage && {language}),
      ...(canEditDob && {dob}),
    },
    async onSubmit(body) {
      await updateMember.mutateAsync({params: {id}, body});
      closeScreen();
    },
  });
  const {control} = form;

  return (
    <FormScreen title={t('family.edit.title')} subtitle={name} form={form}>
      {canEditDetails && <NameField control={control} name="name" />}
      {canEditDob && <BirthDateField control={control} name="dob" />}
      {canEditDetails && (
        <GenderField
          control={control}
          name="gender"
          label={t('common.fields.gender')}
        />
      )}
      {canEditLanguage && (
        <ChoiceField
          control={control}
          name="language"
          label={t('family.add.language')}
          options={LANGUAGE_OPTIONS}
        />
      )}
      {relation && <RelationField control={control} name="relation" />}
      {lockReason && (
        <Callout
          tone="cream"
          icon="lock-outline"
          message={t(`family.edit.locked.${lockReason}`, {name})}
        />
      )}
      {lockReason && lockReason !== 'details' && <OperatorContact />}
    </FormScreen>
  );
}
