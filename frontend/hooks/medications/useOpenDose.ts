import type {Dose} from '@kushalam/domain/contract/medications';
import {useNavigation} from '@react-navigation/native';

export function useOpenDose(memberId: string): (dose: Dose) => void {
  const navigation = useNavigation();
  return ({scheduledAt}) =>
    navigation.navigate('Dose', {memberId, scheduledAt});
}
