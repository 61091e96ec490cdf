import {accountRoutes} from '@kushalam/domain/contract/account';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {toIndiaDate} from '@kushalam/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorText from '../../components/ErrorText';
import Screen from '../../components/Screen';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useFormat} from '../../hooks/useFormat';
import {useSignOut, useUser} from '../../hooks/useSession';

/** Offers to keep an account that is due for deletion. */
export default function ClosedAccountScreen(): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const user = useUser();
  const signOut = useSignOut();
  const keepAccount = useApiMutation(accountRoutes.cancelDeletion, {
    invalidates: [authRoutes.getCurrentUser],
  });
  const date =
    user?.deletionDueAt && format.date(toIndiaDate(user.deletionDueAt));

  return (
    <Screen
      title={t('account.closed.title')}
      subtitle={user?.name ?? undefined}
      footer={
        <>
          <ErrorText error={keepAccount.error} />
          <Button
            label={t('account.closed.keep')}
            isLoading={keepAccount.isPending}
            onPress={() => keepAccount.mutate({})}
          />
          <Button
            variant="secondary"
            label={t('account.closed.leave')}
            disabled={keepAccount.isPending}
            onPress={signOut}
          />
        </>
      }>
      <EmptyState
        picture="family"
        title={t('account.closed.question')}
        message={t('account.closed.message', {date})}
      />
    </Screen>
  );
}
