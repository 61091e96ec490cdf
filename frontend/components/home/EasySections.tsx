import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMembers} from '../../hooks/useMembers';
import Button from '../Button';
import QueryView from '../QueryView';
import ConsentRequests from './ConsentRequests';
import EasyDoseCard from './EasyDoseCard';
import EasyPendingReportCards from './EasyPendingReportCards';
import EasyReportCard from './EasyReportCard';
import EasyVisitCard from './EasyVisitCard';

/** The easy Home's body, which is about the account holder alone. */
export default function EasySections(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const members = useMembers();
  const self = members.data?.items.find(({relation}) => relation === 'self');
  return (
    <QueryView query={members}>
      {() =>
        self && (
          <>
            <ConsentRequests />
            <EasyDoseCard member={self} />
            <EasyVisitCard member={self} />
            <EasyPendingReportCards member={self} />
            <EasyReportCard member={self} />
            <Button
              isLarge
              variant="secondary"
              icon="apps"
              label={t('home.easy.everythingElse')}
              onPress={() => navigation.navigate('AllServices')}
            />
          </>
        )
      }
    </QueryView>
  );
}
