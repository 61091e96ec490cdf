import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSchedule} from '../../hooks/consults/useSchedule';
import Callout from '../Callout';
import IconBox from '../IconBox';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import OnDemandQueue from './OnDemandQueue';

/** The top of a doctor's or nutritionist's Provider Home. */
export default function ConsultantHome(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const schedule = useSchedule().data;
  return (
    <>
      {schedule?.isListed === false && (
        <Callout
          icon="visibility-off"
          message={t('consults.availability.unlisted')}
        />
      )}
      <OnDemandQueue />
      <ListGroup>
        <ListRow
          leading={<IconBox icon="edit-calendar" />}
          title={t('consults.availability.title')}
          subtitle={
            schedule &&
            t('consults.availability.openSlots', {
              count: schedule.openSlotCount,
            })
          }
          onPress={() => navigation.navigate('Availability')}
        />
      </ListGroup>
    </>
  );
}
