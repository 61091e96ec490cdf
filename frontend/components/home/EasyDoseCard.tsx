import type {Member} from '@kushalam/domain/contract/family';
import {getDoseStatus} from '@kushalam/domain/medications/doses';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFamilyMedications} from '../../hooks/medications/useMedications';
import {useNextDoses} from '../../hooks/medications/useNextDoses';
import {useOpenDose} from '../../hooks/medications/useOpenDose';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import Button from '../Button';
import Card from '../Card';
import QueryView from '../QueryView';
import LargeText from '../LargeText';
import EasyCard from './EasyCard';

/** Offers "Taken" only once the dose is due, so that it never reads as "take it now" hours early. */
export default function EasyDoseCard({member}: {member: Member}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const query = useFamilyMedications();
  const openDose = useOpenDose(member.id);
  const {doses, markTaken} = useNextDoses(member.id);
  const [first] = doses;

  if (!first) {
    return (
      <QueryView query={query}>
        {() => (
          <EasyCard
            tone="sage"
            icon="alarm"
            title={t('home.easy.nextDose')}
            onPress={() =>
              navigation.navigate('MedicationForm', {memberId: member.id})
            }>
            <LargeText variant="headline">{t('home.easy.noDose')}</LargeText>
          </EasyCard>
        )}
      </QueryView>
    );
  }

  const isDue = getDoseStatus(first, now) === 'due';
  return (
    <EasyCard
      tone="sage"
      icon={first.state ? 'check-circle' : 'alarm'}
      title={t(
        first.state
          ? `medications.status.${first.state}`
          : 'home.easy.nextDose',
      )}>
      <LargeText variant="easyTitle">
        {format.dateTime(first.scheduledAt)}
      </LargeText>
      <Card isInner tone="mint" onPress={() => openDose(first)}>
        {doses.map(({medicationId, name, dose}) => (
          <View key={medicationId}>
            <LargeText variant="headline">{name}</LargeText>
            <LargeText>{dose}</LargeText>
          </View>
        ))}
      </Card>
      {(isDue || first.state) && (
        <Button
          isLarge
          icon="check"
          disabled={!isDue}
          label={t(isDue ? 'medications.dose.take' : 'medications.dose.saved')}
          onPress={() => markTaken(doses)}
        />
      )}
    </EasyCard>
  );
}
