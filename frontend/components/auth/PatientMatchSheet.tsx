import type {PatientMatch} from '@kushalam/domain/contract/auth';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../Button';
import Sheet from '../Sheet';
import Text from '../Text';

interface PatientMatchSheetProps {
  match: PatientMatch | null;
  /** `patientId` is null when the user is none of the candidates. */
  onAnswer: (patientId: string | null) => void;
  onClose: () => void;
}

export default function PatientMatchSheet({
  match,
  onAnswer,
  onClose,
}: PatientMatchSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible={match !== null}
      title={t('auth.match.title')}
      onClose={onClose}>
      <Text>{t('auth.match.message')}</Text>
      {match?.candidates.map(({patientId, name}) => (
        <Button
          key={patientId}
          label={t('auth.match.confirm', {name})}
          onPress={() => onAnswer(patientId)}
        />
      ))}
      <Button
        variant="secondary"
        label={t('auth.match.reject')}
        onPress={() => onAnswer(null)}
      />
    </Sheet>
  );
}
