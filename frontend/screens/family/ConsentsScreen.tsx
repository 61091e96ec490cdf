import type {Consent} from '@kushalam/domain/contract/family';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ConsentCard from '../../components/family/ConsentCard';
import RevocationNotice from '../../components/family/RevocationNotice';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useConsents, usePendingConsents} from '../../hooks/useConsents';
import {useScreenExit} from '../../hooks/useScreenExit';
import type {ScreenProps} from '../../navigation/routes';
import {describeConsent} from '../../utils/consentStatus';
import {showToast} from '../../utils/toast';

export default function ConsentsScreen({
  navigation,
}: ScreenProps<'Consents'>): ReactElement {
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const consents = useConsents();
  const [revokedConsent, setRevokedConsent] = useState<Consent>();
  const pendingConsents = usePendingConsents();

  function confirmApproval(consent: Consent): void {
    showToast({
      title: t('family.status.granted'),
      message: describeConsent({...consent, state: 'granted'}, t),
    });
    // Withdraw replaces Approve, so staying would let a second tap undo the first.
    const isLastRequest = pendingConsents.every(({id}) => id === consent.id);
    if (isLastRequest) {
      closeScreen();
    }
  }

  return (
    <Screen title={t('family.consents.title')} query={consents}>
      <QueryView query={consents}>
        {({items}) => (
          <>
            {revokedConsent &&
              !items.some(({id}) => id === revokedConsent.id) && (
                <RevocationNotice consent={revokedConsent} />
              )}
            {items.length === 0 && (
              <EmptyState
                picture="shield"
                title={t('family.consents.emptyTitle')}
                message={t('family.consents.emptyMessage')}
              />
            )}
            {items.map(consent => (
              <ConsentCard
                key={consent.id}
                consent={consent}
                onApproved={() => confirmApproval(consent)}
                onRevoked={() => setRevokedConsent(consent)}
              />
            ))}
            <ListGroup>
              <ListRow
                icon="history"
                title={t('family.history.title')}
                onPress={() => navigation.navigate('ConsentHistory')}
              />
            </ListGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
