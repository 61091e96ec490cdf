import {CONSULT_NOW_TEXTS} from '@kushalam/domain/bookings/data/consultTexts';
import {consultRoutes} from '@kushalam/domain/contract/consults';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import ConsultCheckout from '../../components/consults/ConsultCheckout';
import PendingScreen from '../../components/consults/PendingScreen';
import {useCheckout} from '../../hooks/bookings/useCheckout';
import {useApiQuery} from '../../hooks/useApiQuery';
import type {ScreenProps} from '../../navigation/routes';

const POLL_INTERVAL_MS = 15_000;

export default function ConsultNowScreen({
  route,
  navigation,
}: ScreenProps<'ConsultNow'>): ReactElement {
  const {t} = useTranslation();
  const query = useApiQuery(
    consultRoutes.getConsultNow,
    {},
    {persist: false, refetchInterval: POLL_INTERVAL_MS},
  );
  const checkout = useCheckout();
  const title = t('consults.now.title');
  if (!query.data) {
    return <PendingScreen title={title} query={query} />;
  }

  const {feePaise, onlineDoctorCount, waitingCount} = query.data;
  return (
    <ConsultCheckout
      title={title}
      defaults={route.params}
      item={{
        id: 'consult_now',
        name: CONSULT_NOW_TEXTS.typeName,
        pricePaise: feePaise,
      }}
      checkout={checkout}>
      {onlineDoctorCount > 0 ? (
        <Callout
          tone="sage"
          icon="bolt"
          title={t('consults.now.online', {count: onlineDoctorCount})}
          message={
            waitingCount > 0
              ? t('consults.now.ahead', {count: waitingCount})
              : t('consults.now.nobodyAhead')
          }
        />
      ) : (
        <Callout
          icon="schedule"
          title={t('consults.now.nobodyOnline')}
          message={t('consults.now.canStillWait')}>
          <Button
            variant="white"
            label={t('consults.now.bookSlot')}
            onPress={() => navigation.popTo('Doctors', route.params)}
          />
        </Callout>
      )}
    </ConsultCheckout>
  );
}
