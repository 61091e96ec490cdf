import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EasyHomeSetting from '../../components/home/EasyHomeSetting';
import FamilySections from '../../components/home/FamilySections';
import ProfileSwitcher from '../../components/home/ProfileSwitcher';
import Screen from '../../components/Screen';
import {useMembers, useSelectedMember} from '../../hooks/useMembers';
import {useRefreshAll} from '../../hooks/useRefreshAll';

/** The full Home's content, opened from the easy Home. */
export default function AllServicesScreen(): ReactElement {
  const {t} = useTranslation();
  const members = useMembers();
  const member = useSelectedMember();
  const refreshAll = useRefreshAll();
  return (
    <Screen
      title={t('home.easy.everythingElse')}
      query={{...members, refetch: refreshAll}}>
      {member && <ProfileSwitcher member={member} />}
      <FamilySections />
      <EasyHomeSetting />
    </Screen>
  );
}
