import {homeCareRoutes} from '@kushalam/domain/contract/homeCare';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import UnavailableItemScreen from '../../components/bookings/UnavailableItemScreen';
import VisitCheckout from '../../components/bookings/VisitCheckout';
import {useCheckout} from '../../hooks/bookings/useCheckout';
import {useVisitDraft} from '../../hooks/bookings/useVisitDraft';
import {useHomeCareServices} from '../../hooks/homeCare/useHomeCareServices';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useLanguage} from '../../hooks/useLanguage';
import type {ScreenProps} from '../../navigation/routes';

export default function HomeCareCheckoutScreen({
  route,
  navigation,
}: ScreenProps<'HomeCareCheckout'>): ReactElement {
  const {serviceId, memberId} = route.params;
  const {t} = useTranslation();
  const language = useLanguage();
  const catalogue = useHomeCareServices();
  const service = catalogue.data?.items.find(({id}) => id === serviceId);
  const draft = useVisitDraft(route.params);
  const availability = useApiQuery(
    homeCareRoutes.getHomeCareAvailability,
    {query: {pinCode: draft.address?.pinCode ?? ''}},
    {enabled: draft.address !== undefined, persist: false},
  );
  const checkout = useCheckout();

  if (!service) {
    return (
      <UnavailableItemScreen
        title={t('bookings.types.home_care')}
        catalogue={catalogue}
        message={t('homeCare.unavailable')}
        actionLabel={t('homeCare.chooseAnother')}
        onAction={() => navigation.popTo('HomeCare', {memberId})}
      />
    );
  }
  return (
    <VisitCheckout
      title={service.name[language]}
      draft={draft}
      availability={availability}
      items={[service]}
      preparation={[]}
      checkout={checkout}
      buildBooking={({member, address, window, notes}) => ({
        type: 'home_care',
        serviceId,
        memberId: member.id,
        addressId: address.id,
        startsAt: window.startsAt,
        notes,
      })}
    />
  );
}
