import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ChatButton from '../../components/chat/ChatButton';
import EmptyState from '../../components/EmptyState';
import SettingsButton from '../../components/home/SettingsButton';
import Worklist from '../../components/jobs/Worklist';
import NoticeBell from '../../components/notices/NoticeBell';
import Screen from '../../components/Screen';
import {useUser} from '../../hooks/useSession';

const PICTURES = {
  pending: 'search',
  rejected: 'error',
} as const;

export default function ProviderHomeScreen(): ReactElement | null {
  const {t} = useTranslation();
  const user = useUser();
  if (!user || user.role === 'patient') {
    return null;
  }

  const verification = user.verification ?? 'pending';
  const headerProps = {
    title: user.name ?? t('common.appName'),
    subtitle: t(`home.provider.roles.${user.role}`),
    actions: (
      <>
        {verification === 'verified' && <ChatButton variant="onDark" />}
        {verification === 'verified' && <NoticeBell variant="onDark" />}
        <SettingsButton variant="onDark" />
      </>
    ),
  };

  if (verification === 'verified') {
    return <Worklist {...headerProps} providerRole={user.role} />;
  }
  return (
    <Screen {...headerProps}>
      <EmptyState
        picture={PICTURES[verification]}
        title={t(`home.provider.${verification}.title`)}
        message={t(`home.provider.${verification}.message`)}
      />
    </Screen>
  );
}
