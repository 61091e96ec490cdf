import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ConsentsRow from '../../components/family/ConsentsRow';
import MemberCard from '../../components/family/MemberCard';
import EmptyFamilyPrompt from '../../components/home/EmptyFamilyPrompt';
import ListGroup from '../../components/ListGroup';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useAbhaCards} from '../../hooks/account/useAbhaCards';
import {useMembers} from '../../hooks/useMembers';
import type {TabProps} from '../../navigation/routes';

export default function FamilyScreen({
  navigation,
}: TabProps<'Family'>): ReactElement {
  const {t} = useTranslation();
  const members = useMembers();
  // Keeps every card on the phone, so that one opens offline the first time.
  useAbhaCards();
  const hasRelatives = (members.data?.items.length ?? 0) > 1;
  return (
    <Screen
      title={t('family.title')}
      subtitle={t('family.subtitle')}
      query={members}>
      <QueryView query={members}>
        {({items}) => (
          <>
            {hasRelatives && (
              <Button
                variant="sage"
                icon="person-add"
                label={t('family.addMember')}
                onPress={() => navigation.navigate('AddMember')}
              />
            )}
            {items.map(member => (
              <MemberCard key={member.id} member={member} />
            ))}
            {!hasRelatives && <EmptyFamilyPrompt />}
            <ListGroup>
              <ConsentsRow />
            </ListGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
