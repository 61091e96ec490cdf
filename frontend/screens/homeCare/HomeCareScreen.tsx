import {joinDetails} from '@kushalam/domain/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import SectionTitle from '../../components/SectionTitle';
import ServiceCard from '../../components/homeCare/ServiceCard';
import {usePackages} from '../../hooks/bookings/usePackages';
import {useVisitDraft} from '../../hooks/bookings/useVisitDraft';
import {useHomeCareServices} from '../../hooks/homeCare/useHomeCareServices';
import {useMemberOrSelected} from '../../hooks/useMembers';
import type {ScreenProps} from '../../navigation/routes';

export default function HomeCareScreen({
  route,
  navigation,
}: ScreenProps<'HomeCare'>): ReactElement {
  const {t} = useTranslation();
  const member = useMemberOrSelected(route.params?.memberId);
  const query = useHomeCareServices();
  // Loads the cards' credits, and the address that checkout needs to ask for visit times.
  usePackages();
  useVisitDraft(route.params ?? {});
  return (
    <ListScreen
      title={t('bookings.types.home_care')}
      subtitle={joinDetails([member?.name, t('homeCare.subtitle')])}
      query={query}
      items={query.data?.items ?? []}
      getKey={service => service.id}
      header={<SectionTitle title={t('homeCare.choose')} />}
      renderItem={service => (
        <ServiceCard
          service={service}
          onPress={() =>
            navigation.navigate('HomeCareCheckout', {
              ...route.params,
              serviceId: service.id,
            })
          }
        />
      )}
      empty={<EmptyState picture="bookings" title={t('homeCare.none')} />}
    />
  );
}
