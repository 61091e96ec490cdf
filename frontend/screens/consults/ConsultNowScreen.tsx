import {CONSULT_NOW_NAMES} from '@kushalam/domain/care/consultTexts';
import {consultRoutes} from '@kushalam/domain/contract/consults';
import {CONSULTANT_KINDS} from '@kushalam/domain/contract/providers';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import ChoiceGroup from '../../components/ChoiceGroup';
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
  const [kind, setKind] = useState(route.params?.kind ?? 'doctor');
  const title = t('consults.now.title');
  if (!query.data) {
    return <PendingScreen title={title} query={query} />;
  }

  const {feePaise, queues} = query.data;
  const {onlineCount, waitingCount} = queues[kind];
  return (
    <ConsultCheckout
      title={title}
      defaults={route.params}
      item={{
        id: 'consult_now',
        name: CONSULT_NOW_NAMES[kind],
        pricePaise: feePaise,
      }}
      requestedKind={kind}
      checkout={checkout}>
      <ChoiceGroup
        label={t('consults.filters.kind')}
        options={CONSULTANT_KINDS.map(value => ({
          value,
          label: t(`home.provider.roles.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      {onlineCount > 0 ? (
        <Callout
          tone="sage"
          icon="bolt"
          title={t(`consults.now.${kind}.online`, {count: onlineCount})}
          message={
            waitingCount > 0
              ? t('consults.now.ahead', {count: waitingCount})
              : t('consults.now.nobodyAhead')
          }
        />
      ) : (
        <Callout
          icon="schedule"
          title={t(`consults.now.${kind}.nobodyOnline`)}
          message={t('consults.now.canStillWait')}>
          <Button
            variant="white"
            label={t('consults.now.bookSlot')}
            onPress={() => navigation.popTo('Doctors', {...route.params, kind})}
          />
        </Callout>
      )}
    </ConsultCheckout>
  );
}
