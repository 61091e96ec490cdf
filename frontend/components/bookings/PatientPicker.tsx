import {hasConsent} from '@kushalam/domain/contract/family';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useMembers} from '../../hooks/useMembers';
import Button from '../Button';
import MemberPicker from '../MemberPicker';

interface PatientPickerProps {
  value: string | undefined;
  onChange: (memberId: string) => void;
}

/** Chooses a booking's patient, and links each blocked member to their consent screen. */
export default function PatientPicker(props: PatientPickerProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const members = useMembers().data?.items ?? [];
  return (
    <View>
      <MemberPicker {...props} />
      {members
        .filter(member => !hasConsent(member))
        .map(({id, name}) => (
          <Button
            key={id}
            isCompact
            variant="link"
            icon="how-to-reg"
            label={t('bookings.checkout.getConsent', {name})}
            onPress={() => navigation.navigate('MemberConsent', {memberId: id})}
          />
        ))}
    </View>
  );
}
