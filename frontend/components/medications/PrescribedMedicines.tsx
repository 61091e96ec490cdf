import {medicationRoutes} from '@kushalam/domain/contract/medications';
import type {HealthRecord} from '@kushalam/domain/contract/records';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePrescribedMedications} from '../../hooks/medications/useMedications';
import {useScheduleText} from '../../hooks/medications/useScheduleText';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useSelectMember} from '../../hooks/useMembers';
import Button from '../Button';
import Card from '../Card';
import ErrorText from '../ErrorText';
import Text from '../Text';

const STATUS_COLORS = {
  new: 'muted',
  added: 'forest',
  listed: 'amber',
  irregular: 'amber',
  ended: 'muted',
} as const;

interface PrescribedMedicinesProps {
  record: Pick<HealthRecord, 'id' | 'type'>;
}

/** A prescription's medicines, with one button that adds them to Medications. */
export default function PrescribedMedicines({
  record,
}: PrescribedMedicinesProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const selectMember = useSelectMember();
  const describeSchedule = useScheduleText();
  const input = {params: {id: record.id}};
  const add = useApiMutation(medicationRoutes.addPrescribedMedications);
  const {data} = usePrescribedMedications(
    record.id,
    record.type === 'prescription',
  );
  if (!data?.items.length) {
    return null;
  }

  return (
    <Card>
      <Text variant="heading" headingLevel={2}>
        {t('medications.prescription.title')}
      </Text>
      {data.items.map((line, index) => (
        <View key={index}>
          <Text variant="bodyStrong">{line.name}</Text>
          <Text variant="small">{line.dose}</Text>
          <Text variant="small" color={STATUS_COLORS[line.status]}>
            {line.status === 'new'
              ? describeSchedule({...line, active: true})
              : t(`medications.prescription.${line.status}`)}
          </Text>
        </View>
      ))}
      <ErrorText error={add.error} />
      {data.items.some(({status}) => status === 'new') ? (
        <Button
          variant="sage"
          icon="alarm-add"
          label={t('medications.prescription.add')}
          isLoading={add.isPending}
          onPress={() => add.mutate(input)}
        />
      ) : (
        <Button
          variant="secondary"
          icon="alarm"
          label={t('medications.prescription.open')}
          onPress={() => {
            selectMember(data.memberId);
            navigation.navigate('Tabs', {screen: 'Medications'}, {pop: true});
          }}
        />
      )}
    </Card>
  );
}
