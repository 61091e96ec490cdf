import type {Medication} from '@kushalam/domain/contract/medications';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useScheduleText} from '../../hooks/medications/useScheduleText';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';

interface MedicationListProps {
  title: string;
  medications: Medication[];
}

export default function MedicationList({
  title,
  medications,
}: MedicationListProps): ReactElement | null {
  const describeSchedule = useScheduleText();
  const navigation = useNavigation();
  if (medications.length === 0) {
    return null;
  }

  return (
    <>
      <SectionTitle title={title} />
      <ListGroup>
        {medications.map(medication => (
          <ListRow
            key={medication.id}
            title={medication.name}
            subtitle={`${medication.dose}\n${describeSchedule(medication)}`}
            onPress={() =>
              navigation.navigate('MedicationForm', {
                memberId: medication.memberId,
                medicationId: medication.id,
              })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
