import type {Member} from '@kushalam/domain/contract/family';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {spacing} from '../../theme';
import LabTestsTile from '../labs/LabTestsTile';
import Row from '../Row';
import Tile from '../Tile';

export default function ServiceTiles({member}: {member: Member}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const params = {memberId: member.id};
  return (
    <>
      <Row wrap gap={spacing.sm} align="stretch">
        <LabTestsTile />
        <Tile
          icon="bolt"
          tone="ink"
          label={t('consults.now.title')}
          onPress={() => navigation.navigate('ConsultNow', params)}
        />
      </Row>
      <Row wrap gap={spacing.sm} align="stretch">
        <Tile
          icon="videocam"
          label={t('consults.tile')}
          onPress={() => navigation.navigate('Doctors', params)}
        />
        <Tile
          icon="volunteer-activism"
          label={t('home.services.homeCare')}
          onPress={() => navigation.navigate('HomeCare', params)}
        />
        <Tile
          icon="medication"
          label={t('home.services.medicines')}
          onPress={() => navigation.navigate('Medicines', params)}
        />
      </Row>
    </>
  );
}
