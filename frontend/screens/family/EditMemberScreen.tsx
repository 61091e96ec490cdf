import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import MemberEditor from '../../components/family/MemberEditor';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useMemberPermissions} from '../../hooks/account/useMemberPermissions';
import {useOperator} from '../../hooks/account/useOperator';
import {useMember} from '../../hooks/useMembers';
import type {ScreenProps} from '../../navigation/routes';

export default function EditMemberScreen({
  route,
}: ScreenProps<'EditMember'>): ReactElement {
  const {t} = useTranslation();
  const member = useMember(route.params.memberId);
  const permissions = useMemberPermissions(route.params.memberId);
  // Loads the contact in the same round trip as the permissions.
  useOperator();

  return member && permissions.data ? (
    <MemberEditor member={member} permissions={permissions.data} />
  ) : (
    <Screen title={t('family.edit.title')} subtitle={member?.name}>
      <QueryView query={permissions}>
        {() => (
          <EmptyState picture="family" title={t('family.member.missing')} />
        )}
      </QueryView>
    </Screen>
  );
}
