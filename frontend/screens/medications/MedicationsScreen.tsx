import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ChoiceGroup from '../../components/ChoiceGroup';
import MemberMedications from '../../components/medications/MemberMedications';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useFamilyMedications} from '../../hooks/medications/useMedications';
import {
  useConsentedMembers,
  useSelectedMember,
  useSelectMember,
} from '../../hooks/useMembers';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import type {TabProps} from '../../navigation/routes';

export default function MedicationsScreen({
  navigation,
}: TabProps<'Medications'>): ReactElement {
  const {t} = useTranslation();
  const query = useFamilyMedications();
  const members = useConsentedMembers();
  const member = useSelectedMember();
  const selectMember = useSelectMember();
  const refreshAll = useRefreshAll();

  return (
    <Screen
      title={t('common.tabs.Medications')}
      subtitle={member?.name}
      query={{...query, refetch: refreshAll}}
      footer={
        member && (
          <Button
            icon="add"
            variant="sage"
            label={t('medications.add')}
            onPress={() =>
              navigation.navigate('MedicationForm', {memberId: member.id})
            }
          />
        )
      }>
      {members.length > 1 && (
        <ChoiceGroup
          layout="scroll"
          label={t('medications.whose')}
          value={member?.id}
          onChange={selectMember}
          options={members.map(({id, name, relation}) => ({
            value: id,
            label: relation === 'self' ? t('common.me') : name,
          }))}
        />
      )}
      <QueryView query={query}>
        {() => member && <MemberMedications key={member.id} member={member} />}
      </QueryView>
    </Screen>
  );
}
