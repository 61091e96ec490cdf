import {formatPhone} from '@kushalam/domain/phone';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import LanguagePicker from '../../components/LanguagePicker';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import {useSignOut, useUser} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/routes';
import {spacing} from '../../theme';

export default function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const user = useUser();
  const signOut = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      {user?.name ? (
        <Card style={styles.account}>
          <ListRow
            leading={<Avatar name={user.name} />}
            title={user.name}
            subtitle={formatPhone(user.phone)}
          />
        </Card>
      ) : null}
      <SectionTitle title={t('common.fields.language')} />
      <LanguagePicker layout="list" />
      <ListGroup>
        <ListRow
          icon="lock-outline"
          title={t('auth.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="logout"
          title={t('settings.signOut')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirmingSignOut}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        onConfirm={signOut}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: {paddingVertical: spacing.xs},
});
