import {formatPhone} from '@kushalam/domain/phone';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import OperatorContact from '../../components/auth/OperatorContact';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import EasyHomeSetting from '../../components/home/EasyHomeSetting';
import LanguagePicker from '../../components/LanguagePicker';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import ArchiveButton from '../../components/settings/ArchiveButton';
import ProviderConsents from '../../components/settings/ProviderConsents';
import SignOutDialog from '../../components/settings/SignOutDialog';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import {useMembers} from '../../hooks/useMembers';
import {useUser} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/routes';
import {spacing} from '../../theme';

export default function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const user = useUser();
  const ownMember = useMembers().data?.items.find(
    member => member.relation === 'self',
  );
  const [openSheet, setOpenSheet] = useState<
    'archive' | 'signOut' | 'providerDeletion'
  >();
  const closeSheet = (): void => setOpenSheet(undefined);
  const isFamilyAccount = user?.role === 'patient';

  return (
    <Screen title={t('settings.title')}>
      {user?.name ? (
        <Card style={styles.account}>
          <ListRow
            leading={<Avatar name={user.name} />}
            title={user.name}
            subtitle={formatPhone(user.phone)}
            onPress={
              ownMember &&
              (() =>
                navigation.navigate('EditMember', {memberId: ownMember.id}))
            }
          />
        </Card>
      ) : null}
      <SectionTitle title={t('common.fields.language')} />
      <LanguagePicker layout="wrap" />
      <Text variant="small" color="muted">
        {t('settings.languageHint')}
      </Text>
      {isFamilyAccount ? <EasyHomeSetting /> : <ProviderConsents />}
      <ListGroup>
        {isFamilyAccount && (
          <ListRow
            icon="notifications-none"
            title={t('settings.notices.title')}
            onPress={() => navigation.navigate('NoticePreferences')}
          />
        )}
        <ListRow
          icon="lock-outline"
          title={t('auth.privacy.title')}
          subtitle={t('settings.privacyHint')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {isFamilyAccount && (
          <ListRow
            icon="download"
            title={t('account.archive.title')}
            onPress={() => setOpenSheet('archive')}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="logout"
          title={t('settings.signOut')}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="delete-outline"
          title={t('account.deletion.title')}
          onPress={() =>
            isFamilyAccount
              ? navigation.navigate('DeleteAccount')
              : setOpenSheet('providerDeletion')
          }
        />
      </ListGroup>
      <Sheet
        isVisible={openSheet === 'archive'}
        title={t('account.archive.title')}
        onClose={closeSheet}
        footer={<ArchiveButton label={t('account.archive.submit')} />}>
        <Text>{t('account.archive.message')}</Text>
      </Sheet>
      <Sheet
        isVisible={openSheet === 'providerDeletion'}
        title={t('account.deletion.title')}
        onClose={closeSheet}>
        <Text>{t('account.deletion.providerMessage')}</Text>
        <OperatorContact />
      </Sheet>
      {openSheet === 'signOut' && <SignOutDialog onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: {paddingVertical: spacing.xs},
});
