import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePendingConsents} from '../../hooks/useConsents';
import ListRow from '../ListRow';

/** The link to "Who manages my care". */
export default function ConsentsRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = usePendingConsents().length;
  return (
    <ListRow
      icon="verified-user"
      title={t('family.consents.title')}
      subtitle={
        count > 0
          ? t('family.consents.waitingCount', {count})
          : t('family.consents.hint')
      }
      onPress={() => navigation.navigate('Consents')}
    />
  );
}
