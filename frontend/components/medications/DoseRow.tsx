import type {Dose} from '@kushalam/domain/contract/medications';
import {getDoseStatus} from '@kushalam/domain/medications/doses';
import {joinDetails} from '@kushalam/domain/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOpenDose} from '../../hooks/medications/useOpenDose';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import {DOSE_STATUS_STYLES} from '../../utils/doseStatus';
import IconBox from '../IconBox';
import ListRow from '../ListRow';
import DoseActions from './DoseActions';

interface DoseRowProps {
  memberId: string;
  dose: Dose;
}

export default function DoseRow({memberId, dose}: DoseRowProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const openDose = useOpenDose(memberId);
  const now = useNow();
  const status = getDoseStatus(dose, now);
  // A logged dose keeps its buttons' space, so that the next dose does not slide under the finger.
  const hasActions = getDoseStatus({...dose, state: null}, now) === 'due';
  const details = [
    format.time(dose.scheduledAt),
    status !== 'upcoming' && t(`medications.status.${status}`),
    dose.state ? dose.loggedByName : dose.dose,
  ];

  return (
    <>
      <ListRow
        leading={<IconBox {...DOSE_STATUS_STYLES[status]} />}
        title={dose.name}
        subtitle={joinDetails(details)}
        onPress={() => openDose(dose)}
      />
      {hasActions && (
        <View style={styles.actions}>
          <DoseActions dose={dose} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {paddingBottom: spacing.md},
});
