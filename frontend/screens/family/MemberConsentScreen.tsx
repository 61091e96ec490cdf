import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import MemberDetails from '../../components/family/MemberDetails';
import LoadingState from '../../components/LoadingState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useFormat} from '../../hooks/useFormat';
import {useMember, useMembers} from '../../hooks/useMembers';
import type {ScreenProps} from '../../navigation/routes';

export default function MemberConsentScreen({
  route,
}: ScreenProps<'MemberConsent'>): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const members = useMembers();
  const member = useMember(route.params.memberId);

  if (!member) {
    return (
      <Screen title={t('family.title')} query={members}>
        <QueryView query={members}>
          {() =>
            members.isFetching ? (
              <LoadingState />
            ) : (
              <EmptyState picture="family" title={t('family.member.missing')} />
            )
          }
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      title={member.name}
      subtitle={format.memberSummary(member)}
      query={members}>
      <MemberDetails member={member} />
    </Screen>
  );
}
