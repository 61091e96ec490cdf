import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import MedicationEditor from '../../components/medications/MedicationEditor';
import Screen from '../../components/Screen';
import {useMedications} from '../../hooks/medications/useMedications';
import {useConsentedMembers} from '../../hooks/useMembers';
import type {ScreenProps} from '../../navigation/routes';

export default function MedicationFormScreen({
  route,
}: ScreenProps<'MedicationForm'>): ReactElement {
  const {t} = useTranslation();
  const {memberId, medicationId} = route.params;
  const member = useConsentedMembers().find(({id}) => id === memberId);
  const medication = useMedications(memberId).data?.find(
    ({id}) => id === medicationId,
  );

  if (!member || (medicationId && !medication)) {
    return (
      <Screen title={t('common.tabs.Medications')}>
        <EmptyState picture="shield" title={t('medications.unavailable')} />
      </Screen>
    );
  }
  return <MedicationEditor member={member} medication={medication} />;
}
