import type {Member} from '@kushalam/domain/contract/family';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Tile from '../Tile';

export default function AddRecordTile({
  member,
}: {
  member: Member;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      icon="note-add"
      tone="ink"
      label={t('home.addRecord')}
      onPress={() => navigation.navigate('UploadRecord', {memberId: member.id})}
    />
  );
}
