import type {Dose} from '@kushalam/domain/contract/medications';
import {isOpenDose} from '@kushalam/domain/medications/doses';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLogDoses} from '../../hooks/medications/useDoseLogs';
import {useNow} from '../../hooks/useNow';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

interface DoseActionsProps {
  dose: Dose;
  isLarge?: boolean;
}

export default function DoseActions({
  dose,
  isLarge,
}: DoseActionsProps): ReactElement {
  const {t} = useTranslation();
  const logDoses = useLogDoses();
  const isOpen = isOpenDose(dose, useNow());

  function getButtonProps(
    action: 'undo' | 'skip' | 'take' | 'wasSkipped' | 'wasTaken',
  ): {label: string; 'aria-label': string; isLarge?: boolean} {
    const label = t(`medications.dose.${action}`);
    return {label, 'aria-label': `${label}: ${dose.name}`, isLarge};
  }

  if (dose.loggedAt) {
    return (
      <Button
        {...getButtonProps('undo')}
        variant="secondary"
        icon="undo"
        isCompact
        onPress={() => logDoses([dose], null)}
      />
    );
  }
  // The past tense keeps a missed dose from reading as an invitation to take it now.
  return (
    <ButtonRow>
      <Button
        {...getButtonProps(isOpen ? 'skip' : 'wasSkipped')}
        variant="secondary"
        onPress={() => logDoses([dose], 'skipped')}
      />
      <Button
        {...getButtonProps(isOpen ? 'take' : 'wasTaken')}
        variant={isOpen ? 'primary' : 'secondary'}
        icon={isOpen ? 'check' : undefined}
        onPress={() => logDoses([dose], 'taken')}
      />
    </ButtonRow>
  );
}
